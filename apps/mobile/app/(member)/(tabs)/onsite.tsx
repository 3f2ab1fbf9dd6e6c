export { OnSiteScreen as default } from '@/features/onsite/OnSiteScreen';
