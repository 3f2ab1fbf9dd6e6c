export { TimesheetScreen as default } from '@/features/hours/TimesheetScreen';
