import type { Member, ScheduleDay } from '@arrivo/api-client';

import { IconTile } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useSites } from '@/features/site/useSites';
import { getText } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';

import { isOvernight } from './scheduleDays';
import { formatShiftTimes } from './scheduleText';

interface ScheduleDayRowProps {
  title: string;
  day: Pick<ScheduleDay, 'start' | 'end' | 'siteId'>;
  member?: Member;
  onPress: () => void;
}

/** A shift or a day off in the editor. It warns when the member's phone does not monitor the shift's site. */
export function ScheduleDayRow({ title, day: { start, end, siteId }, member, onPress }: ScheduleDayRowProps) {
  const formatter = useFormatter();
  const site = useSites().data?.find(({ id }) => id === siteId);

  if (start === undefined || end === undefined) {
    return (
      <Row
        title={title}
        subtitle={getText('schedule.dated.dayOff.label')}
        leading={<IconTile name="home-outline" tone="neutral" />}
        onPress={onPress}
      />
    );
  }

  const isArchived = site?.status === 'archived';
  const isUnassigned = site !== undefined && member?.siteIds.includes(site.id) === false;
  const siteName = siteId === undefined ? getText('schedule.anySite') : site?.name;
  return (
    <Row
      title={title}
      subtitle={[formatShiftTimes({ start, end }, formatter), siteName].filter(Boolean).join('\n')}
      leading={<IconTile name={isOvernight({ start, end }) ? 'moon-outline' : 'sunny-outline'} />}
      onPress={onPress}
    >
      {(isArchived || isUnassigned) && (
        <Notice tone="warning" message={getText(isArchived ? 'schedule.archivedSite' : 'schedule.unassignedSite')} />
      )}
    </Row>
  );
}
