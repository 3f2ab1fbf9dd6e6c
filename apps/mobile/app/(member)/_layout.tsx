export { MemberLayout as default } from '@/features/shell/MemberLayout';

/** Puts the tabs under a screen that a link opens first. */
export const unstable_settings = { anchor: '(tabs)' };
