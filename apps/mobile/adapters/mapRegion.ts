import type { Region } from 'react-native-maps';

import type { MapViewProps } from '@/lib/adapters';
import { offsetPoint } from '@/lib/geo';

const WORLD_REGION: Region = { latitude: 20, longitude: 0, latitudeDelta: 120, longitudeDelta: 180 };
/** The distance that is shown around a pin. */
const PIN_RADIUS_M = 150;
/** Leaves a margin, so that no circle or badge touches an edge. */
const PADDING_FACTOR = 1.4;

function findBounds(values: number[]): { center: number; span: number } {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { center: (min + max) / 2, span: max - min };
}

/** Returns the region that frames the circles and pins, or the world when there are none. */
export function findMapRegion({ circles, pins }: Pick<MapViewProps, 'circles' | 'pins'>): Region {
  const shapes = [...circles, ...pins.map((pin) => ({ center: pin.point, radiusM: PIN_RADIUS_M }))];
  if (shapes.length === 0) return WORLD_REGION;
  const corners = shapes.flatMap(({ center, radiusM }) => [
    offsetPoint(center, radiusM, radiusM),
    offsetPoint(center, -radiusM, -radiusM),
  ]);
  const latitudes = findBounds(corners.map((corner) => corner.lat));
  const longitudes = findBounds(corners.map((corner) => corner.lng));
  // MapKit throws on a span that exceeds the globe.
  return {
    latitude: latitudes.center,
    longitude: longitudes.center,
    latitudeDelta: Math.min(latitudes.span * PADDING_FACTOR, 170),
    longitudeDelta: Math.min(longitudes.span * PADDING_FACTOR, 350),
  };
}
