import type { SignInCodeVerification } from '@arrivo/api-client';

import { confirmAction } from '@/components/ui/confirmDialog';
import { useClockService } from '@/features/clock/hooks';
import type { PunchOwner } from '@/features/clock/state/clockState';
import { useSessionService } from '@/features/session/context';
import { useAdapters } from '@/lib/adapters/context';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { getLanguage, getText } from '@/lib/i18n';

const MAX_DEVICE_NAME_LENGTH = 100;

export function useRequestCode() {
  return useApiMutation([], (api, email: string) =>
    api.post('/auth/code/request', { body: { email, language: getLanguage() } }),
  );
}

function confirmDiscardingPunches(owner: PunchOwner): Promise<boolean> {
  return confirmAction({
    title: getText('auth.unsent.otherMemberTitle'),
    message: getText('auth.unsent.otherMemberMessage', { name: `${owner.displayName} (${owner.organizationName})` }),
    confirmLabel: getText('auth.unsent.otherMemberConfirm'),
    isDestructive: true,
  });
}

/** Starts a session. Resolves with false when the member declines to discard another member's unsent punches. */
export function useVerifyCode() {
  const { device } = useAdapters();
  const clock = useClockService();
  const session = useSessionService();

  return useApiMutation([], async (api, input: Pick<SignInCodeVerification, 'email' | 'code' | 'organizationId'>) => {
    if (clock.store.getState().loadStatus !== 'ready') await clock.retryLoad();
    const { deviceId, owner } = clock.store.getState().state;
    const result = await api.post('/auth/code/verify', {
      body: { ...input, deviceId, deviceName: device.name.slice(0, MAX_DEVICE_NAME_LENGTH), language: getLanguage() },
    });
    if (owner && owner.memberId !== result.member.id && !(await confirmDiscardingPunches(owner))) return false;
    await session.startSession(result);
    return true;
  });
}
