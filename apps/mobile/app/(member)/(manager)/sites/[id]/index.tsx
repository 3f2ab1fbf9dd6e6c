export { SiteScreen as default } from '@/features/team/SiteScreen';
