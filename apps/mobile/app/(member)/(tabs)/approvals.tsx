export { ApprovalsScreen as default } from '@/features/approval/ApprovalsScreen';
