const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** A WGS 84 coordinate in degrees. */
export interface Point {
  lat: number;
  lng: number;
}

/** Returns the haversine distance in meters. */
export function measureDistanceM(from: Point, to: Point): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Returns the point `northM` and `eastM` away. It is accurate for distances of a few kilometers. */
export function offsetPoint(point: Point, northM: number, eastM: number): Point {
  return {
    lat: point.lat + northM / METERS_PER_LATITUDE_DEGREE,
    lng: point.lng + eastM / (METERS_PER_LATITUDE_DEGREE * Math.cos(point.lat * RADIANS_PER_DEGREE)),
  };
}
