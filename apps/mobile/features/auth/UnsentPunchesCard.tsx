import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirmAction } from '@/components/ui/confirmDialog';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useClockService } from '@/features/clock/hooks';
import type { PunchOwner, QueuedPunch } from '@/features/clock/state/clockState';
import { useAdapters } from '@/lib/adapters/context';
import { getText } from '@/lib/i18n';
import { createFormatter, type Formatter } from '@/lib/time/formatter';
import { isTimeZoneSupported } from '@/lib/time/zoneNames';

function describePunch({ kind, siteName }: QueuedPunch): string {
  return [getText(`auth.unsent.kinds.${kind}`), siteName].filter(Boolean).join(' · ');
}

function formatSharedText(punches: QueuedPunch[], owner: PunchOwner, formatter: Formatter): string {
  const timezone = isTimeZoneSupported(owner.timezone) ? owner.timezone : getText('ui.time.phoneZoneNote');
  const heading = getText('auth.unsent.shareHeading', { name: owner.displayName, timezone });
  const lines = punches.map((punch) => `${formatter.formatDateTime(punch.at, 'withYear')} · ${describePunch(punch)}`);
  return [heading, ...lines].join('\n');
}

/** The punches that were still queued when the session ended. */
export function UnsentPunchesCard({ punches, owner }: { punches: QueuedPunch[]; owner: PunchOwner }) {
  const { device, files } = useAdapters();
  const clock = useClockService();
  const formatter = createFormatter(owner.timezone, device);

  async function discardPunches(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: getText('auth.unsent.discardTitle'),
      message: getText('auth.unsent.discardMessage'),
      confirmLabel: getText('auth.unsent.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await clock.discardUnsentPunches();
  }

  return (
    <Card>
      <View className="flex-row gap-3">
        <IconTile name="cloud-offline-outline" tone="warning" />
        <View className="flex-1">
          <Text role="heading" weight="bold">
            {getText('auth.unsent.title', { count: punches.length })}
          </Text>
          <Text variant="secondary">{getText('auth.unsent.message', { name: owner.displayName })}</Text>
        </View>
      </View>
      <View className="gap-2 rounded-field bg-muted p-3">
        {punches.map((punch) => (
          <View key={punch.deviceEventId}>
            <Text variant="secondary" weight="semibold" color="text">
              {describePunch(punch)}
            </Text>
            <Text variant="secondary" isTabular>
              {[formatter.formatDateTime(punch.at), formatter.getZoneNote(punch.at)].filter(Boolean).join(' · ')}
            </Text>
          </View>
        ))}
      </View>
      <EqualColumns>
        <Button
          label={getText('auth.unsent.share')}
          icon="share-outline"
          variant="outline"
          isCompact
          onPress={() => files.shareText(formatSharedText(punches, owner, formatter))}
        />
        <Button label={getText('auth.unsent.discard')} variant="danger" isCompact onPress={discardPunches} />
      </EqualColumns>
    </Card>
  );
}
