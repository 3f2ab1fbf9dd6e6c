export { TimeOffScreen as default } from '@/features/timeoff/TimeOffScreen';
