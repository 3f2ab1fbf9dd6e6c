import { METERS_PER_LATITUDE_DEGREE } from '@/lib/geo';

import { findMapRegion } from './mapRegion';

function createPin(lat: number, lng: number) {
  return { id: `${lat},${lng}`, point: { lat, lng }, color: 'blue' };
}

test('shows the whole of a circle', () => {
  const circle = { id: 'depot', center: { lat: 40.7, lng: -74 }, radiusM: 500, color: 'blue' };

  const region = findMapRegion({ circles: [circle], pins: [] });

  expect(region.latitudeDelta * METERS_PER_LATITUDE_DEGREE).toBeGreaterThan(2 * circle.radiusM);
});

test('centers between the outermost pins', () => {
  const region = findMapRegion({ circles: [], pins: [createPin(40, -74), createPin(40.2, -73), createPin(41, -73)] });

  expect(region.latitude).toBeCloseTo(40.5, 3);
  expect(region.longitude).toBeCloseTo(-73.5, 3);
});

test('keeps the span within the globe', () => {
  const region = findMapRegion({ circles: [], pins: [createPin(-80, -170), createPin(80, 170)] });

  expect(region.latitudeDelta).toBeLessThan(180);
  expect(region.longitudeDelta).toBeLessThan(360);
});

test('shows the world when there is nothing to frame', () => {
  expect(findMapRegion({ circles: [], pins: [] }).longitudeDelta).toBeGreaterThanOrEqual(180);
});
