// A scenario is what one member really does for four weeks, whatever the phone makes of it.
import { containsInstant, parseWindows, type Interval, type ShiftWindow } from '@/features/geofence/windows';
import { offsetPoint, type Point } from '@/lib/geo';
import { addDaysToDate } from '@/lib/time/dates';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time/units';
import { resolveWallClock } from '@/lib/time/zonedTime';

import { createTestWindow } from '../mobile/standins/server/punchRoutes';
import { DEPOT, TEST_ORGANIZATION } from '../mobile/standins/server/records';
import type { Profile } from './profiles';
import type { Random } from './Random';

const DAY_COUNT = 28;
/** Mondays. The last two are followed by a daylight saving change in the organization's zone. */
const START_DATES = ['2027-02-01', '2027-03-08', '2027-10-25'] as const;
/** Sites with a radius of 150 m that are far apart, adjacent and overlapping. */
const SITE_SPACINGS_M = [4000, 320, 120] as const;

const DAY_SHIFT = [['08:00', '16:30']] as const;
const EARLY_SHIFT = [['06:00', '14:00']] as const;
const LATE_SHIFT = [['14:00', '22:00']] as const;
const NIGHT_SHIFT = [['22:00', '06:00']] as const;
const SPLIT_SHIFT = [
  ['07:00', '11:00'],
  ['15:00', '19:00'],
] as const;
type DayPattern = readonly (readonly [start: string, end: string])[];
/** Each working day draws one pattern of its member's roster. */
const ROSTERS: [[DayPattern, ...DayPattern[]], ...[DayPattern, ...DayPattern[]][]] = [
  [DAY_SHIFT],
  [NIGHT_SHIFT],
  [SPLIT_SHIFT],
  [EARLY_SHIFT, DAY_SHIFT, LATE_SHIFT, SPLIT_SHIFT],
];

export interface ScheduledShift {
  date: string;
  start: string;
  end: string;
  siteIndex: number;
  window: ShiftWindow;
}

export interface Visit extends Interval {
  siteIndex: number;
}

/** `start` is the first visit's arrival and `end` the last one's departure. */
export interface WorkedShift extends Interval {
  window: ShiftWindow;
  visits: Visit[];
  break?: Interval;
}

export interface Scenario extends Interval {
  sitePoints: Point[];
  schedule: ScheduledShift[];
  timeOff: { date: string; approvedAt: number }[];
  workedShifts: WorkedShift[];
  /** Visits on days off and during time off. */
  personalVisits: Visit[];
}

export function createScenario(random: Random, profile: Profile): Scenario {
  const startDate = random.drawItem(START_DATES);
  const spacingM = random.drawItem(SITE_SPACINGS_M);
  const sitePoints = [0, 1].map((index) => offsetPoint(DEPOT, index * spacingM, 0));
  const dates = Array.from({ length: DAY_COUNT }, (_, index) => addDaysToDate(startDate, index));
  const schedule = createSchedule(random, dates);
  const timeOff = schedule
    .filter(({ date }, index) => date !== schedule[index - 1]?.date && random.drawBoolean(0.05))
    .map(({ date, window }) => ({ date, approvedAt: window.start - random.drawNumber(MINUTE_MS, 3 * DAY_MS) }));
  const workedShifts = schedule
    .filter(({ date }) => !timeOff.some((day) => day.date === date))
    .map((shift) => createWorkedShift(random, profile, shift));
  return {
    start: resolveTime(addDaysToDate(startDate, -1), '12:00'),
    end: resolveTime(addDaysToDate(startDate, DAY_COUNT), '20:00'),
    sitePoints,
    schedule,
    timeOff,
    workedShifts,
    personalVisits: dates.flatMap((date) => createPersonalVisit(random, date, workedShifts)),
  };
}

function resolveTime(date: string, time: string): number {
  return resolveWallClock({ date, time }, TEST_ORGANIZATION.timezone);
}

/** Five days on and two off, starting on any weekday. */
function createSchedule(random: Random, dates: string[]): ScheduledShift[] {
  const roster = random.drawItem(ROSTERS);
  const weekOffset = random.drawInteger(0, 7);
  return dates
    .filter((_, index) => (index + weekOffset) % 7 < 5)
    .flatMap((date) =>
      random.drawItem(roster).flatMap(([start, end]) => {
        const siteIndex = random.drawBoolean(0.2) ? 1 : 0;
        return parseWindows([createTestWindow(date, start, end)]).map((window) => ({
          date,
          start,
          end,
          siteIndex,
          window,
        }));
      }),
    );
}

function createWorkedShift(
  random: Random,
  { detourRate }: Profile,
  { siteIndex, window }: ScheduledShift,
): WorkedShift {
  const drawMinutes = (min: number, max: number) => random.drawInteger(min * MINUTE_MS, max * MINUTE_MS);
  const start = window.shiftStart + (random.drawBoolean(detourRate) ? drawMinutes(-90, -50) : drawMinutes(-20, 3));
  const end = window.shiftEnd + (random.drawBoolean(detourRate) ? drawMinutes(50, 130) : drawMinutes(-10, 20));
  const middle = Math.round((window.shiftStart + window.shiftEnd) / 2) + drawMinutes(-30, 30);
  const splitVisit = (leftAt: number, returnedAt: number, nextSiteIndex: number) => [
    { siteIndex, start, end: leftAt },
    { siteIndex: nextSiteIndex, start: returnedAt, end },
  ];
  const shift = { start, end, window };

  if (random.drawBoolean(detourRate)) {
    return { ...shift, visits: splitVisit(middle, middle + drawMinutes(0.5, 20), 1 - siteIndex) };
  }
  const shiftBreak = { start: middle, end: middle + drawMinutes(10, 45) };
  if (random.drawBoolean(detourRate)) {
    const visits = splitVisit(shiftBreak.start + drawMinutes(-4, 2), shiftBreak.end - drawMinutes(0, 2), siteIndex);
    return { ...shift, visits, break: shiftBreak };
  }
  return { ...shift, visits: [{ siteIndex, start, end }], break: random.drawBoolean(0.5) ? shiftBreak : undefined };
}

function createPersonalVisit(random: Random, date: string, workedShifts: WorkedShift[]): Visit[] {
  const start = resolveTime(date, '00:00') + random.drawInteger(8 * HOUR_MS, 22 * HOUR_MS);
  const isNearWork = workedShifts.some(({ window }) =>
    containsInstant({ start: window.start - 2 * HOUR_MS, end: window.end + 2 * HOUR_MS }, start),
  );
  if (isNearWork || random.drawBoolean(0.5)) return [];
  return [{ siteIndex: 0, start, end: start + random.drawInteger(MINUTE_MS, 40 * MINUTE_MS) }];
}
