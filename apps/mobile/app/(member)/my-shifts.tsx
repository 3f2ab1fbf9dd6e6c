export { MyShiftsScreen as default } from '@/features/schedule/MyShiftsScreen';
