import type { TimeEntry } from '@arrivo/api-client';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import type { ShiftStatus, ShiftView } from '@/features/clock/selectors';
import { useMe } from '@/features/session/context';
import { getText } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';
import { formatDuration, formatElapsed } from '@/lib/time/formatter';
import { countMinutes, HOUR_MS, MINUTE_MS, SECOND_MS, toEpochMs } from '@/lib/time/units';
import { useNow } from '@/lib/time/useNow';

import { describeOffShift } from './describeOffShift';
import { ProgressRing } from './ProgressRing';
import { findCurrentShift } from './shiftDisplay';

/** The length that the ring stands for when no shift is scheduled. */
const UNSCHEDULED_SHIFT_MS = 8 * HOUR_MS;
const MAX_FULL_SIZE_FIGURE_LENGTH = 7;

const STATUS_BADGES: Record<ShiftStatus, Omit<BadgeProps, 'label'>> = {
  off: { tone: 'neutral', icon: 'moon' },
  onShift: { tone: 'success', icon: 'ellipse' },
  onBreak: { tone: 'warning', icon: 'cafe' },
};

interface DialProps {
  shift: ShiftView;
  now: number;
}

function Figure({ text, role }: { text: string; role?: 'timer' }) {
  return (
    <Text role={role} variant="hero" isTabular style={text.length > MAX_FULL_SIZE_FIGURE_LENGTH && { fontSize: 33 }}>
      {text}
    </Text>
  );
}

/** The only component that renders every second. */
function ElapsedTimer({ since }: { since: number }) {
  return <Figure role="timer" text={formatElapsed(useNow(SECOND_MS) - since)} />;
}

function Caption({ text }: { text: string }) {
  return (
    <Text variant="secondary" className="px-2 text-center">
      {text}
    </Text>
  );
}

function OffReading({ shift, now }: DialProps) {
  const { figure, caption } = describeOffShift(shift, now, useFormatter());
  return (
    <>
      <Figure text={figure} />
      <Caption text={caption} />
    </>
  );
}

/** Counts worked time, so the timer agrees with Hours after an unpaid break. */
function WorkReading({ entry }: { entry: TimeEntry }) {
  const values = { time: useFormatter().formatTime(entry.start), duration: formatDuration(entry.unpaidBreakMinutes) };
  return (
    <>
      <ElapsedTimer since={toEpochMs(entry.start) + entry.unpaidBreakMinutes * MINUTE_MS} />
      <Caption
        text={getText(entry.unpaidBreakMinutes > 0 ? 'today.dial.sinceLessBreaks' : 'today.dial.since', values)}
      />
    </>
  );
}

function BreakReading({ start, now }: { start: string; now: number }) {
  const { maxPaidBreakMinutes } = useMe().organization;
  const isPaidSoFar = maxPaidBreakMinutes > 0 && countMinutes(start, now) <= maxPaidBreakMinutes;
  const values = { time: useFormatter().formatTime(start), duration: formatDuration(maxPaidBreakMinutes) };
  return (
    <>
      <ElapsedTimer since={toEpochMs(start)} />
      <Caption text={getText(isPaidSoFar ? 'today.dial.paidBreak' : 'today.dial.unpaidBreak', values)} />
    </>
  );
}

function measureProgress(shift: ShiftView, now: number): number | undefined {
  if (!shift.openEntry) return undefined;
  const scheduled = findCurrentShift(shift, now);
  if (!scheduled) return (now - toEpochMs(shift.openEntry.start)) / UNSCHEDULED_SHIFT_MS;
  return (now - scheduled.shiftStart) / (scheduled.shiftEnd - scheduled.shiftStart);
}

/** The member's status and its main figure, inside a ring that shows the progress through the scheduled shift. */
export function ShiftDial({ shift, now }: DialProps) {
  const { status, openEntry, openBreak } = shift;
  return (
    <ProgressRing fraction={measureProgress(shift, now)}>
      <Badge {...STATUS_BADGES[status]} label={getText(`today.status.${status}`)} />
      {!openEntry && <OffReading shift={shift} now={now} />}
      {openEntry && !openBreak && <WorkReading entry={openEntry} />}
      {openBreak && <BreakReading start={openBreak.start} now={now} />}
    </ProgressRing>
  );
}
