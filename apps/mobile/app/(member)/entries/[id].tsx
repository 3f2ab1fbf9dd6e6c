export { EntryDetailScreen as default } from '@/features/entrydetail/EntryDetailScreen';
