import type { BreakInput, EntrySnapshot, TimeEntry } from '@arrivo/api-client';

import { countMinutes, toRfc3339 } from '@/lib/time/units';
import { getWallClock } from '@/lib/time/zonedTime';

import { sumUnpaidMinutes, type TimeSpan } from '../entryTimes';
import { isSameBreak } from '../snapshotChanges';
import type { EntryFormValues } from './formValues';
import { resolveWallTime, resolveWallTimeFrom, type WallTime } from './wallTime';

export interface ProposalContext {
  /** Undefined for a new entry. */
  entry: TimeEntry | undefined;
  timeZone: string;
  maxPaidBreakMinutes: number;
}

/** The instants of a form's times. One is undefined until it and the times that it follows are chosen. */
export interface ResolvedTimes extends Partial<TimeSpan> {
  breaks: Partial<TimeSpan>[];
}

/** The entry that the form's values describe. */
export interface Proposal extends EntrySnapshot {
  end: string;
  breaks: (BreakInput & { paid: boolean })[];
}

export function resolveTimes(values: EntryFormValues, timeZone: string): ResolvedTimes {
  function resolveFrom(earliest: number | undefined, wallTime: WallTime): number | undefined {
    return earliest !== undefined && wallTime.time ? resolveWallTimeFrom(earliest, wallTime, timeZone) : undefined;
  }
  const start = values.date && values.start.time ? resolveWallTime(values.date, values.start, timeZone) : undefined;
  return {
    start,
    end: resolveFrom(start, values.end),
    breaks: values.breaks.map((entryBreak) => {
      const breakStart = resolveFrom(start, entryBreak.start);
      return { start: breakStart, end: resolveFrom(breakStart, entryBreak.end) };
    }),
  };
}

export function isCompleteSpan(span: Partial<TimeSpan>): span is TimeSpan {
  return span.start !== undefined && span.end !== undefined;
}

/** An unchanged break keeps its pay, as it does on the server. */
function isBreakPaid(entryBreak: BreakInput, { entry, maxPaidBreakMinutes }: ProposalContext): boolean {
  const recorded = entry?.breaks.find((candidate) => isSameBreak(candidate, entryBreak));
  const isShort = maxPaidBreakMinutes > 0 && countMinutes(entryBreak.start, entryBreak.end) <= maxPaidBreakMinutes;
  return recorded?.paid ?? isShort;
}

/** Returns undefined until the start and the end are chosen. It skips a break that lacks a time. */
export function buildProposal(values: EntryFormValues, context: ProposalContext): Proposal | undefined {
  const { start, end, breaks: resolvedBreaks } = resolveTimes(values, context.timeZone);
  if (start === undefined || end === undefined) return undefined;
  const breaks = resolvedBreaks
    .filter(isCompleteSpan)
    .map((span) => ({ start: toRfc3339(span.start), end: toRfc3339(span.end) }))
    .map((entryBreak) => ({ ...entryBreak, paid: isBreakPaid(entryBreak, context) }));
  const unpaidBreakMinutes = sumUnpaidMinutes(breaks) + values.untimedBreakMinutes;
  return {
    siteId: values.siteId || undefined,
    start: toRfc3339(start),
    end: toRfc3339(end),
    workDate: getWallClock(start, context.timeZone).date,
    state: 'closed',
    breaks,
    unpaidBreakMinutes,
    workedMinutes: Math.max(0, countMinutes(start, end) - unpaidBreakMinutes),
  };
}

export function toBreakInputs(proposal: Proposal): BreakInput[] {
  return proposal.breaks.map(({ start, end }) => ({ start, end }));
}
