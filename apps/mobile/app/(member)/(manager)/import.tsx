export { ImportScreen as default } from '@/features/csvimport/ImportScreen';
