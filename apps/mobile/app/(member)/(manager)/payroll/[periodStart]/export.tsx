export { ExportScreen as default } from '@/features/payroll/ExportScreen';
