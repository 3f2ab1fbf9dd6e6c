export { NewSiteScreen as default } from '@/features/site/SiteEditorScreen';
