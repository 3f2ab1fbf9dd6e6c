export { PayrollSettingsScreen as default } from '@/features/payroll/PayrollSettingsScreen';
