export { LocationChecksScreen as default } from '@/features/privacy/LocationChecksScreen';
