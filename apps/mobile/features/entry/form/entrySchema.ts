import { z } from 'zod';

import { getText, type TextKey } from '@/lib/i18n';
import { DAY_MS } from '@/lib/time/units';

import type { EntryFormValues } from './formValues';
import { buildProposal, isCompleteSpan, resolveTimes, type ProposalContext, type ResolvedTimes } from './proposal';

const MIN_REASON_LENGTH = 5;
export const MAX_REASON_LENGTH = 500;
export const MAX_BREAK_COUNT = 50;

export interface FormIssue {
  path: (string | number)[];
  textKey: TextKey;
}

function listMissingValues(values: EntryFormValues): FormIssue[] {
  const wallTimes = [
    { path: ['start'], wallTime: values.start },
    { path: ['end'], wallTime: values.end },
    ...values.breaks.flatMap(({ start, end }, index) => [
      { path: ['breaks', index, 'start'], wallTime: start },
      { path: ['breaks', index, 'end'], wallTime: end },
    ]),
  ];
  const issues = wallTimes
    .filter(({ wallTime }) => !wallTime.time)
    .map(({ path }): FormIssue => ({ path, textKey: 'entry.form.errors.timeRequired' }));
  return values.date ? issues : [{ path: ['date'], textKey: 'entry.form.errors.dateRequired' }, ...issues];
}

function findBoundsIssue({ start, end }: ResolvedTimes, now: number): FormIssue | undefined {
  if (start === undefined) return undefined;
  if (start > now) return { path: ['start'], textKey: 'entry.form.errors.startInFuture' };
  if (end === undefined) return undefined;
  if (end === start) return { path: ['end'], textKey: 'entry.form.errors.endBeforeStart' };
  if (end > now) return { path: ['end'], textKey: 'entry.form.errors.endInFuture' };
  if (end - start > DAY_MS) return { path: ['end'], textKey: 'entry.form.errors.tooLong' };
  return undefined;
}

function listBreakIssues({ end: entryEnd, breaks }: ResolvedTimes): FormIssue[] {
  return breaks.flatMap((span, index): FormIssue[] => {
    if (entryEnd === undefined || !isCompleteSpan(span)) return [];
    if (span.end > entryEnd) {
      const field = span.start > entryEnd ? 'start' : 'end';
      return [{ path: ['breaks', index, field], textKey: 'entry.form.errors.breakOutside' }];
    }
    const earlierSpans = breaks.slice(0, index).filter(isCompleteSpan);
    const hasOverlap = earlierSpans.some((other) => other.start < span.end && span.start < other.end);
    return hasOverlap ? [{ path: ['breaks', index, 'start'], textKey: 'entry.form.errors.breakOverlap' }] : [];
  });
}

/** Applies the server's rules for an entry's times, except the overlap with other entries. */
export function listTimeIssues(values: EntryFormValues, context: ProposalContext, now: number): FormIssue[] {
  const times = resolveTimes(values, context.timeZone);
  const boundsIssue = findBoundsIssue(times, now);
  const issues = [...listMissingValues(values), ...(boundsIssue ? [boundsIssue] : listBreakIssues(times))];
  if (issues.length === 0 && buildProposal(values, context)?.workedMinutes === 0) {
    return [{ path: ['end'], textKey: 'entry.form.errors.breaksTooLong' }];
  }
  return issues;
}

export function createEntrySchema(context: ProposalContext, getNow: () => number) {
  return z.custom<EntryFormValues>().superRefine((values, refinement) => {
    const issues = values.mode === 'void' ? [] : listTimeIssues(values, context, getNow());
    // The server counts code points, not UTF-16 units.
    const reasonLength = [...values.reason.trim()].length;
    if (reasonLength < MIN_REASON_LENGTH || reasonLength > MAX_REASON_LENGTH) {
      issues.push({ path: ['reason'], textKey: 'entry.form.errors.reasonLength' });
    }
    for (const { path, textKey } of issues) refinement.addIssue({ code: 'custom', path, message: getText(textKey) });
  });
}
