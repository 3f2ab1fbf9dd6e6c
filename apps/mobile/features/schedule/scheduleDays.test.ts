import { applyScheduleEdit, countShiftMinutes, expandWeeklyShift, groupWeeklyShifts } from './scheduleDays';
import { formatWeekdays } from './scheduleText';

const MORNING = { start: '08:00', end: '12:00' };
const EVENING = { start: '16:00', end: '20:00' };

test.each([
  ['08:00', '16:30', 510],
  ['22:00', '06:00', 480],
  ['07:00', '07:00', 1440],
])('counts %s to %s as %i minutes', (start, end, expectedMinutes) => {
  expect(countShiftMinutes({ start, end })).toBe(expectedMinutes);
});

test('groups weekday rows that share their times and site, in week order', () => {
  const days = [
    ...expandWeeklyShift({ ...MORNING, weekdays: [0, 1] }),
    { weekday: 2, ...MORNING, siteId: 'depot' },
    { date: '2027-02-03', ...MORNING },
  ];

  expect(groupWeeklyShifts(days, 1)).toEqual([
    { ...MORNING, weekdays: [1, 0] },
    { ...MORNING, weekdays: [2], siteId: 'depot' },
  ]);
});

test('an edit keeps the rows that it does not name', () => {
  const days = expandWeeklyShift({ ...MORNING, weekdays: [1, 2] });

  const edited = applyScheduleEdit(days, { removedDays: [{ weekday: 1, ...MORNING }], addedDays: [] });

  expect(edited).toEqual([{ weekday: 2, ...MORNING }]);
});

test('applying an edit twice adds its rows once', () => {
  const edit = { removedDays: [], addedDays: [{ weekday: 1, ...MORNING }] };

  expect(applyScheduleEdit(applyScheduleEdit([], edit), edit)).toEqual(edit.addedDays);
});

test.each([
  ['a day off replaces a shift', MORNING, {}, 1],
  ['a shift replaces a day off', {}, MORNING, 1],
  ['a second shift joins the first', MORNING, EVENING, 2],
])('on one date, %s', (_, existingTimes, addedTimes, expectedRowCount) => {
  const addedDay = { date: '2027-02-03', ...addedTimes };

  const edited = applyScheduleEdit([{ ...existingTimes, date: addedDay.date }], {
    removedDays: [],
    addedDays: [addedDay],
  });

  expect(edited).toHaveLength(expectedRowCount);
  expect(edited).toContainEqual(addedDay);
});

test.each([
  [[1, 2, 3, 4, 5], 'Mon – Fri'],
  [[5, 6, 0], 'Fri – Sun'],
  [[1, 2], 'Mon, Tue'],
  [[1, 3, 5], 'Mon, Wed, Fri'],
  [[1, 2, 3, 4, 5, 6, 0], 'Every day'],
])('formats weekdays %j as %s', (weekdays, expectedText) => {
  expect(formatWeekdays(weekdays)).toBe(expectedText);
});
