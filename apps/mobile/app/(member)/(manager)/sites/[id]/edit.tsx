export { EditSiteScreen as default } from '@/features/site/SiteEditorScreen';
