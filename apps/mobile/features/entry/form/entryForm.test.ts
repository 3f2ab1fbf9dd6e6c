import type { TimeEntry } from '@arrivo/api-client';
import fc from 'fast-check';

import { MINUTE_MS, toRfc3339 } from '@/lib/time/units';

import { createTestEntry } from '../../../../../dev/mobile/standins/server/records';
import { listTimeIssues } from './entrySchema';
import { createFormValues, getConflictPrefill, type EntryFormValues } from './formValues';
import { buildProposal, type ProposalContext } from './proposal';

const TIME_ZONE = 'America/New_York';
const NOW = Date.parse('2027-03-20T18:00-04:00');

function createContext(overrides: Partial<ProposalContext> = {}): ProposalContext {
  return { entry: undefined, timeZone: TIME_ZONE, maxPaidBreakMinutes: 0, ...overrides };
}

function pickTime(time: string, isSecondOccurrence = false) {
  return { time, isSecondOccurrence };
}

function createValues(date: string, start: string, end: string, breaks: [string, string][] = []): EntryFormValues {
  return {
    ...createFormValues(undefined, { date }, TIME_ZONE),
    start: pickTime(start),
    end: pickTime(end),
    breaks: breaks.map(([breakStart, breakEnd]) => ({ start: pickTime(breakStart), end: pickTime(breakEnd) })),
  };
}

function countWorkedMinutes(values: EntryFormValues, context = createContext()): number | undefined {
  return buildProposal(values, context)?.workedMinutes;
}

test.each([
  ['2027-02-01', 480],
  ['2027-03-13', 420],
  ['2026-10-31', 540],
])('22:00 to 06:00 from %s lasts %d minutes', (date, expectedMinutes) => {
  expect(countWorkedMinutes(createValues(date, '22:00', '06:00'))).toBe(expectedMinutes);
});

test.each([
  ['2026-11-01T01:30:00-04:00', 330],
  ['2026-11-01T01:30:00-05:00', 270],
])('changing only the end keeps the start %s in the repeated hour', (start, expectedMinutes) => {
  const entry = createTestEntry({ start, end: '2026-11-01T05:00:00-05:00' });

  const values = { ...createFormValues(entry, {}, TIME_ZONE), end: pickTime('06:00') };

  expect(countWorkedMinutes(values)).toBe(expectedMinutes);
});

test('an end can be the second occurrence of a repeated time', () => {
  const values = { ...createValues('2026-10-31', '22:00', ''), end: pickTime('01:30', true) };

  expect(countWorkedMinutes(values)).toBe(270);
});

test('an end just before its start in the repeated hour means the second occurrence, not the next day', () => {
  expect(countWorkedMinutes(createValues('2026-11-01', '01:30', '01:10'))).toBe(40);
});

test('an untouched form proposes the recorded instants around any daylight saving change', () => {
  const changeDays = fc.constantFrom(
    ['America/New_York', '2026-10-31'],
    ['America/New_York', '2027-03-13'],
    ['America/Santiago', '2027-04-03'],
    ['America/Santiago', '2027-09-04'],
    ['Australia/Lord_Howe', '2027-04-02'],
  );
  const property = fc.property(
    changeDays,
    fc.nat(48 * 60),
    fc.integer({ min: 1, max: 22 * 60 }),
    ([timeZone, date], offsetMinutes, durationMinutes) => {
      const startMs = Date.parse(date) + offsetMinutes * MINUTE_MS;
      const times = { start: toRfc3339(startMs), end: toRfc3339(startMs + durationMinutes * MINUTE_MS) };

      const values = createFormValues(createTestEntry(times), {}, timeZone);

      expect(buildProposal(values, createContext({ timeZone }))).toMatchObject(times);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('a break after midnight belongs to the overnight shift', () => {
  expect(countWorkedMinutes(createValues('2027-02-01', '22:00', '06:00', [['02:00', '02:30']]))).toBe(450);
});

test('the paid-break limit applies to a new break and not to a recorded one', () => {
  const recordedBreak = {
    id: 'break-1',
    timeEntryId: 'entry-1',
    start: '2027-02-01T17:00:00Z',
    end: '2027-02-01T17:15:00Z',
    paid: false,
  };
  const context = createContext({ entry: createTestEntry({ breaks: [recordedBreak] }), maxPaidBreakMinutes: 20 });
  const values = createValues('2027-02-01', '08:00', '16:00', [
    ['12:00', '12:15'],
    ['14:00', '14:10'],
  ]);

  expect(countWorkedMinutes(values, context)).toBe(465);
});

test('break minutes without times stay unpaid', () => {
  const values = createFormValues(createTestEntry({ unpaidBreakMinutes: 30 }), {}, TIME_ZONE);

  expect(countWorkedMinutes(values)).toBe(450);
});

test('a reported end over a day after the start is not prefilled', () => {
  const entry = createTestEntry({ end: undefined });

  expect(createFormValues(entry, { end: '2027-02-02T21:00:00Z' }, TIME_ZONE).end.time).toBe('');
});

test('an overlapping punch widens the prefilled entry and never shortens it', () => {
  const conflict: TimeEntry['conflict'] = {
    reason: 'entry_overlap',
    reportedStart: '2027-02-01T10:00:00-05:00',
    reportedEnd: '2027-02-01T17:00:00-05:00',
  };
  const entry = createTestEntry({ conflict });

  const { start, end } = createFormValues(entry, getConflictPrefill(entry), TIME_ZONE);

  expect([start.time, end.time]).toEqual(['08:00', '17:00']);
});

test.each([
  ['date', 'dateRequired', createValues('', '08:00', '16:00')],
  ['end', 'timeRequired', createValues('2027-02-01', '08:00', '')],
  ['start', 'startInFuture', createValues('2027-03-21', '08:00', '16:00')],
  ['end', 'endInFuture', createValues('2027-03-20', '08:00', '18:01')],
  ['end', 'endBeforeStart', createValues('2027-02-01', '08:00', '08:00')],
  ['end', 'tooLong', createValues('2026-10-31', '08:00', '07:30')],
  ['end', 'breaksTooLong', createValues('2027-02-01', '09:00', '09:20', [['09:00', '09:20']])],
  ['breaks.0.start', 'breakOutside', createValues('2027-02-01', '08:00', '16:00', [['07:30', '08:10']])],
  ['breaks.0.end', 'breakOutside', createValues('2027-02-01', '09:00', '09:20', [['09:00', '09:30']])],
  [
    'breaks.1.start',
    'breakOverlap',
    createValues('2027-02-01', '08:00', '16:00', [
      ['12:00', '12:30'],
      ['12:15', '12:45'],
    ]),
  ],
])('reports %s as %s', (expectedField, expectedError, values) => {
  const issues = listTimeIssues(values, createContext(), NOW);

  expect(issues.map(({ path, textKey }) => [path.join('.'), textKey])).toEqual([
    [expectedField, `entry.form.errors.${expectedError}`],
  ]);
});
