export { RequestsScreen as default } from '@/features/request/RequestsScreen';
