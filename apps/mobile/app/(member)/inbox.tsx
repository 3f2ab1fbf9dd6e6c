export { InboxScreen as default } from '@/features/notification/InboxScreen';
