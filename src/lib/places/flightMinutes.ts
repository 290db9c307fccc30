import { distanceKm } from './distance';
import type { Position } from './place';

const KM_PER_DEGREE = 111.2;

/** Negative going west. It takes the shorter way round the date line. */
function eastwardKm(from: Position, to: Position): number {
  const degrees = ((to.lon - from.lon + 540) % 360) - 180;
  const midLatitude = (((from.lat + to.lat) / 2) * Math.PI) / 180;
  return degrees * KM_PER_DEGREE * Math.cos(midLatitude);
}

/** Gate to gate, if non-stop. A fit to scheduled routes: the winds make eastward flights shorter. */
export function flightMinutes(from: Position, to: Position): number {
  return Math.round(44 + 0.0734 * distanceKm(from, to) - 0.0044 * eastwardKm(from, to));
}
