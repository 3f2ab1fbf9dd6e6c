export { HoursScreen as default } from '@/features/hours/HoursScreen';
