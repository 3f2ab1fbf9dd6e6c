export { AutomaticClockingScreen as default } from '@/features/automation/AutomaticClockingScreen';
