export { MemberPayrollScreen as default } from '@/features/payroll/MemberPayrollScreen';
