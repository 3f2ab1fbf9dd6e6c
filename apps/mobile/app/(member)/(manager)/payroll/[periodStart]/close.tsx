export { ClosePeriodScreen as default } from '@/features/payroll/ClosePeriodScreen';
