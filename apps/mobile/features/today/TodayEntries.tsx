import { ListCard } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useShiftWindows } from '@/features/clock/hooks';
import type { ShiftView } from '@/features/clock/selectors';
import { EntryRow } from '@/features/entry/EntryRow';
import { EntryTimeline } from '@/features/entry/EntryTimeline';
import { getText } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';

/** Lists the entries that touch today, newest first. That includes a night shift that started yesterday. */
export function TodayEntries({ shift, today }: { shift: ShiftView; today: string }) {
  const { getDate } = useFormatter();
  const windows = useShiftWindows();
  const entries = shift.entries
    .filter((entry) => entry === shift.openEntry || getDate(entry.end ?? entry.start) === today)
    .reverse();

  function findScheduledSpan(workDate: string) {
    const scheduled = windows.filter((window) => window.workDate === workDate);
    const [first, last] = [scheduled[0], scheduled.at(-1)];
    return first && last && { start: first.shiftStart, end: last.shiftEnd };
  }

  return (
    <>
      <SectionHeader title={getText('today.entries.title')} />
      {entries.length === 0 ? (
        <Text color="secondary" className="px-1 pb-1">
          {getText('today.entries.empty')}
        </Text>
      ) : (
        <ListCard>
          {entries.map((entry) => (
            <EntryRow key={entry.deviceEventId ?? entry.id} entry={entry}>
              {entry.breaks.length > 0 && <EntryTimeline entries={[entry]} span={findScheduledSpan(entry.workDate)} />}
            </EntryRow>
          ))}
        </ListCard>
      )}
    </>
  );
}
