import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { getText } from '@/lib/i18n';
import { useToday } from '@/lib/time/useToday';

import { DayStrip } from './DayStrip';
import { useOwnShifts } from './queries';
import { countDays, formatDayCount, formatTimeOffDates, type TimeOffDates } from './timeOff';

/** The longest range that GET /shifts accepts. */
const MAX_SHIFT_RANGE_DAYS = 92;

function MissedShifts({ dates }: { dates: TimeOffDates }) {
  const shifts = useOwnShifts(dates).data;
  return (
    <>
      <DayStrip dates={dates} shiftDates={shifts?.map((shift) => shift.workDate) ?? []} />
      {shifts && (
        <Text variant="secondary">
          {shifts.length === 0
            ? getText('timeOff.form.noShifts')
            : getText('timeOff.form.shifts', { count: shifts.length })}
        </Text>
      )}
    </>
  );
}

/** A preview of the chosen dates, with the member's shifts on them. */
export function TimeOffSummary({ dates }: { dates: TimeOffDates }) {
  const today = useToday();
  return (
    <Card>
      <Text variant="heading">
        {formatDayCount(dates)} <Text color="secondary">· {formatTimeOffDates(dates, today)}</Text>
      </Text>
      {countDays(dates) <= MAX_SHIFT_RANGE_DAYS && <MissedShifts dates={dates} />}
    </Card>
  );
}
