import { getDefaultShift } from './shiftDefaults';

const EARLY_SHIFT = { start: '06:00', end: '14:00', siteId: 'depot' };

test('defaults to 09:00 to 17:00 from Monday to Friday for an empty schedule', () => {
  expect(getDefaultShift([])).toEqual({ weekdays: [1, 2, 3, 4, 5], start: '09:00', end: '17:00' });
});

test('takes the times and site of the shift with the most weekdays', () => {
  const shifts = [
    { weekdays: [1], start: '12:00', end: '20:00' },
    { ...EARLY_SHIFT, weekdays: [2, 3] },
  ];

  expect(getDefaultShift(shifts)).toMatchObject(EARLY_SHIFT);
});

test.each([
  { scheduledWeekdays: [1, 2, 3], expectedWeekdays: [4, 5] },
  { scheduledWeekdays: [1, 2, 3, 4, 5], expectedWeekdays: [6] },
])('selects $expectedWeekdays when $scheduledWeekdays have a shift', ({ scheduledWeekdays, expectedWeekdays }) => {
  expect(getDefaultShift([{ ...EARLY_SHIFT, weekdays: scheduledWeekdays }]).weekdays).toEqual(expectedWeekdays);
});
