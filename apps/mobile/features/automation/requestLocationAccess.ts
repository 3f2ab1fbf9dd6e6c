import type { LocationAdapter } from '@/lib/adapters';

/** Shows the OS prompts in the order that both platforms require. Background access is useless without precision. */
export async function requestLocationAccess(location: LocationAdapter): Promise<void> {
  await location.requestForegroundPermission();
  const { permission, isPrecise } = await location.getStatus();
  if (permission === 'whileUsing' && isPrecise) await location.requestBackgroundPermission();
}
