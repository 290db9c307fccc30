import type { Position } from './place';

const EARTH_RADIUS_KM = 6371;

function radians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance, by the haversine formula. */
export function distanceKm(from: Position, to: Position): number {
  const northward = Math.sin(radians(to.lat - from.lat) / 2);
  const eastward = Math.sin(radians(to.lon - from.lon) / 2);
  const haversine =
    northward ** 2 + Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * eastward ** 2;

  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
