export { InviteScreen as default } from '@/features/member/InviteScreen';
