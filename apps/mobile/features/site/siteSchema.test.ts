import { clampRadiusM, formatCoordinates, parseCoordinates } from './siteSchema';

test.each(['40.7128, -74.006', '40.7128,-74.006', ' 40.7128  -74.006 '])('parses the coordinates "%s"', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 40.7128, lng: -74.006 });
});

test.each(['', '40.7128', '40,7128', '40,7', '40,7 -74,0', '91, 0', '0, -181', '1e1, 2', 'north, west'])(
  'refuses the coordinates "%s"',
  (text) => {
    expect(parseCoordinates(text)).toBeUndefined();
  },
);

test('parses its own format', () => {
  const point = { lat: -33.868821, lng: 151.209296 };

  expect(parseCoordinates(formatCoordinates(point))).toEqual(point);
});

test('clamps a typed radius to the valid range', () => {
  expect(['', '7', '200', '600'].map(clampRadiusM)).toEqual([150, 50, 200, 500]);
});
