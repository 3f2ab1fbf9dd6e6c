import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { PromptCard } from '@/components/ui/PromptCard';
import { useClockService, useSyncStatus } from '@/features/clock/hooks';
import { getText } from '@/lib/i18n';
import { useIsOnline } from '@/lib/useIsOnline';

/** A punch that is on its way is not waiting, so an online tap shows no warning. */
function useWaitingPunches() {
  const isOnline = useIsOnline();
  const { queuedCount, hasLastSyncFailed } = useSyncStatus();
  return { isOnline, count: !isOnline || hasLastSyncFailed ? queuedCount : 0 };
}

export function OfflineBadge() {
  const { isOnline, count } = useWaitingPunches();
  if (isOnline && count === 0) return null;
  const label = getText(isOnline ? 'today.sync.unsent' : 'today.sync.offline');
  return <Badge tone="warning" icon="cloud-offline" label={count > 0 ? `${label} · ${count}` : label} />;
}

export function QueuedPunchesCard() {
  const clock = useClockService();
  const { isOnline, count } = useWaitingPunches();
  if (count === 0) return null;

  return (
    <PromptCard
      icon="cloud-upload-outline"
      tone="warning"
      title={getText('today.sync.saved', { count })}
      message={getText(isOnline ? 'today.sync.retrying' : 'today.sync.sentWhenOnline', { count })}
      inlineAction={
        isOnline && (
          <Button label={getText('today.sync.sendNow')} variant="secondary" isCompact onPress={clock.syncNow} />
        )
      }
    />
  );
}
