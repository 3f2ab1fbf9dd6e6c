export { ManagerLayout as default } from '@/features/shell/ManagerLayout';
