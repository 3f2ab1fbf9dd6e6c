import { formatRoundedHours } from './payTypes';

test.each([
  [0, '0 h'],
  [390, '6.5 h'],
  [31_965, '533 h'],
  [59_990, '1k h'],
  [85_860, '1.4k h'],
  [24_000_000, '400k h'],
])('formats %i minutes as %s for a tile', (minutes, expected) => {
  expect(formatRoundedHours(minutes)).toBe(expected.replace(' ', '\u00a0'));
});
