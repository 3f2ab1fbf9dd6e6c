export { SiteRequestScreen as default } from '@/features/siterequest/SiteRequestScreen';
