import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { useAssignedSites, useClockService } from '@/features/clock/hooks';
import { runClockAction } from '@/features/clock/runClockAction';
import type { ShiftView } from '@/features/clock/selectors';
import { getText } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';

import { findCurrentShift } from './shiftDisplay';

/** Opens the list of sites: to clock in at one while off, and to switch to one while clocked in. */
function SitePicker({ shift }: { shift: ShiftView }) {
  const clock = useClockService();
  const sites = useAssignedSites();
  const [isOpen, setIsOpen] = useState(false);
  const { openEntry } = shift;
  const currentSiteId = openEntry ? openEntry.siteId : shift.suggestedSite?.id;

  function handleSelect(siteId: string) {
    setIsOpen(false);
    void runClockAction(() => (openEntry ? clock.switchSite(siteId) : clock.clockIn(siteId)));
  }

  if (sites.every((site) => site.id === currentSiteId)) return null;
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsOpen(true)}
        hitSlop={9}
        className="rounded-field bg-headerShade px-2.5 py-[5px] active:opacity-70"
      >
        <Text variant="label">{getText(openEntry ? 'today.actions.switchSite' : 'today.actions.chooseSite')}</Text>
      </Pressable>
      {isOpen && (
        <OptionSheet
          title={getText(openEntry ? 'today.sitePicker.switchTitle' : 'today.sitePicker.clockInTitle')}
          options={sites.map((site) => ({ value: site.id, label: site.name, description: site.addressText }))}
          value={openEntry?.siteId}
          onSelect={handleSelect}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Names the site and the scheduled hours. */
export function SiteLine({ shift, now }: { shift: ShiftView; now: number }) {
  const formatter = useFormatter();
  const { openEntry, scheduledShift, suggestedSite } = shift;
  const siteName = openEntry ? openEntry.siteName : suggestedSite?.name;

  function describeHours(): string | undefined {
    const currentShift = findCurrentShift(shift, now);
    if (openEntry) return currentShift && getText('today.until', { time: formatter.formatTime(currentShift.shiftEnd) });
    const shownShift = scheduledShift?.workDate === formatter.getDate(now) ? scheduledShift : currentShift;
    return shownShift && formatter.formatTimeRange(shownShift.shiftStart, shownShift.shiftEnd);
  }

  const text = [siteName, describeHours()].filter(Boolean).join(' · ');
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-2.5 gap-y-2">
      {text !== '' && (
        <View className="max-w-full flex-row items-center gap-1">
          <Icon name={siteName ? 'location' : 'calendar'} size={16} />
          <Text weight="semibold" className="shrink text-center" style={{ fontSize: 14 }}>
            {text}
          </Text>
        </View>
      )}
      <SitePicker shift={shift} />
    </View>
  );
}
