export { EntryEditScreen as default } from '@/features/entrydetail/EntryEditScreen';
