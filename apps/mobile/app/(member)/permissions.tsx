export { PermissionsScreen as default } from '@/features/automation/PermissionsScreen';
