export { UpcomingTimeOffScreen as default } from '@/features/approval/UpcomingTimeOffScreen';
