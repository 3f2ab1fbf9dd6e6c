import { router } from 'expo-router';

/** Goes back, or to Today when a link or notification opened the screen first. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
