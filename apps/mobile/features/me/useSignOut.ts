import { confirmAction } from '@/components/ui/confirmDialog';
import { listUnsentPunches } from '@/features/clock/decisions/session';
import { useClockService } from '@/features/clock/hooks';
import { selectShift } from '@/features/clock/selectors';
import type { ClockState } from '@/features/clock/state/clockState';
import { useSessionService } from '@/features/session/context';
import { useAdapters } from '@/lib/adapters/context';
import { useApi } from '@/lib/api/context';
import { getText } from '@/lib/i18n';
import { SECOND_MS } from '@/lib/time/units';
import { withTimeout } from '@/lib/time/withTimeout';

/** Signing out works offline, so each of its requests gets only this long. */
const NETWORK_TIMEOUT_MS = 5 * SECOND_MS;

function confirmSignOut(state: ClockState, now: number): Promise<boolean> {
  const unsentCount = listUnsentPunches(state).length;
  const sentences = [
    unsentCount > 0 && getText('me.signOut.unsent', { count: unsentCount }),
    selectShift(state, now).status !== 'off' && getText('me.signOut.onShift'),
    getText('me.signOut.message'),
  ];
  return confirmAction({
    title: getText('me.signOut.title'),
    message: sentences.filter(Boolean).join('\n\n'),
    confirmLabel: getText(unsentCount > 0 ? 'me.signOut.confirmUnsent' : 'me.signOut.confirm'),
    cancelLabel: getText('me.signOut.cancel'),
    isDestructive: true,
  });
}

/** Returns the action that sends any queued punches, asks the member, and signs out. */
export function useSignOut(): () => Promise<void> {
  const adapters = useAdapters();
  const api = useApi();
  const clock = useClockService();
  const session = useSessionService();

  return async () => {
    if (clock.store.getState().state.queue.length > 0)
      await withTimeout(adapters.clock, clock.syncNow(), NETWORK_TIMEOUT_MS);
    if (!(await confirmSignOut(clock.store.getState().state, adapters.clock.now()))) return;
    // If the request fails, the token is still deleted from the phone, and the unused session expires.
    await session.signOut(() => api.post('/auth/sign-out', { timeoutMs: NETWORK_TIMEOUT_MS }).catch(() => undefined));
  };
}
