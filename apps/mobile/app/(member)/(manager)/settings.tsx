export { SettingsScreen as default } from '@/features/organization/SettingsScreen';
