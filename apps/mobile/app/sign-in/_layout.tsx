export { SignInLayout as default } from '@/features/shell/SignInLayout';
