import { addDaysToDate, listDates } from './dates';
import { createFormatter, formatDateRange, formatDuration, formatElapsed } from './formatter';
import { formatUtcOffset, resolveWallClock } from './zonedTime';

const NEW_YORK_PHONE = { timeZone: 'America/New_York', uses24HourClock: true };

test("shows a Phoenix time that falls in the phone's daylight saving gap", () => {
  expect(createFormatter('America/Phoenix', NEW_YORK_PHONE).formatTime('2027-03-14T09:30Z')).toBe('02:30');
});

test("uses the organization's date whatever the phone's zone", () => {
  expect(createFormatter('Australia/Brisbane', NEW_YORK_PHONE).getDate('2027-02-15T21:30Z')).toBe('2027-02-16');
});

test.each([
  ['00:05', '12:05\u00a0AM'],
  ['12:00', '12:00\u00a0PM'],
  ['16:30', '4:30\u00a0PM'],
])('formats %s for a 12-hour phone', (time, expected) => {
  expect(createFormatter('UTC', { timeZone: 'UTC', uses24HourClock: false }).formatTimeOfDay(time)).toBe(expected);
});

test("names the zone when the phone's differs", () => {
  expect(createFormatter('America/Los_Angeles', NEW_YORK_PHONE).getZoneNote(0)).toBe('Los Angeles time');
});

test('still formats a time in a zone that the phone does not know', () => {
  expect(createFormatter('Mars/Olympus_Mons', NEW_YORK_PHONE).formatTime(0)).toMatch(/^\d\d:\d\d$/);
});

test("does not name the organization's zone for times that are in the phone's", () => {
  expect(createFormatter('Mars/Olympus_Mons', NEW_YORK_PHONE).getZoneNote(0)).toBe('Phone time');
});

test("names the organization's zone for a schedule even when the phone does not know it", () => {
  expect(createFormatter('Mars/Olympus_Mons', NEW_YORK_PHONE).getScheduleZoneNote(0)).toBe('Olympus Mons time');
});

describe('a zone that the phone knows only under another name', () => {
  afterEach(() => jest.restoreAllMocks());

  function removeZoneFromIntl(missingName: string): void {
    const { DateTimeFormat } = Intl;
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
      if (options?.timeZone === missingName) throw new RangeError(`invalid time zone ${missingName}`);
      return new DateTimeFormat(locale, options);
    });
  }

  test.each([
    ['Europe/Kyiv', '15:00'],
    ['Asia/Calcutta', '17:30'],
    ['Pacific/Kanton', '01:00'],
    ['America/Ciudad_Juarez', '06:00'],
    ['US/Pacific', '05:00'],
  ])('shows the time in %s', (timeZone, expected) => {
    removeZoneFromIntl(timeZone);

    expect(createFormatter(timeZone, NEW_YORK_PHONE).formatTime('2027-07-01T12:00Z')).toBe(expected);
  });
});

test('names no zone when the offsets agree', () => {
  expect(createFormatter('America/Toronto', NEW_YORK_PHONE).getZoneNote('2027-02-01T12:00Z')).toBeUndefined();
});

test.each([
  ['a skipped time forward', '2027-03-14', '02:30', '2027-03-14T03:30-04:00'],
  ['a repeated time to its first occurrence', '2026-11-01', '01:30', '2026-11-01T01:30-04:00'],
  ['a time after the change', '2026-11-01', '06:00', '2026-11-01T06:00-05:00'],
])('resolves %s', (_, date, time, expected) => {
  expect(resolveWallClock({ date, time }, 'America/New_York')).toBe(Date.parse(expected));
});

test.each([
  [460, '7 h 40 min'],
  [480, '8 h 00 min'],
  [45, '45 min'],
  [-70, '−1 h 10 min'],
])('formats %d minutes', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test('formats elapsed time as a stopwatch', () => {
  expect(formatElapsed(252_000)).toBe('0:04:12');
});

test.each([
  ['2027-01-04', '2027-01-17', 'Jan 4 – 17'],
  ['2026-12-21', '2027-01-03', 'Dec 21 – Jan 3'],
])('formats the range %s to %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});

test('steps through dates across a daylight saving change', () => {
  expect(listDates('2027-03-13', addDaysToDate('2027-03-13', 2))).toEqual(['2027-03-13', '2027-03-14', '2027-03-15']);
});

test.each([
  ['2027-03-14T06:59Z', 'UTC−05:00'],
  ['2027-03-14T07:00Z', 'UTC−04:00'],
])("formats New York's offset at %s", (instant, expected) => {
  expect(formatUtcOffset(instant, 'America/New_York')).toBe(expected);
});
