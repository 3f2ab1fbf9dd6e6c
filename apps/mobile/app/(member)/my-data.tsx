export { MyDataScreen as default } from '@/features/privacy/MyDataScreen';
