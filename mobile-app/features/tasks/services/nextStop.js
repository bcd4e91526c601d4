import { metresBetween } from '@kissmile/core';

// A car often cannot stop at the pin itself.
const STOP_RADIUS_M = 500;
// How far beyond its closest approach the car must be to count as having left.
const DEPARTURE_MARGIN_M = 200;

const getRoundedDistanceM = (from, to) => Math.round(metresBetween(from, to) / 10) * 10;

/** Returns which `end` of `task` the helper is heading for, and its `distanceM` to the nearest 10. */
export function getNextStop(task, points) {
  const position = points.at(-1);
  const closestM = points.reduce(
    (minimumM, point) => Math.min(minimumM, metresBetween(point, task.pickup)),
    Infinity,
  );
  const isLeaving = metresBetween(position, task.pickup) > closestM + DEPARTURE_MARGIN_M;
  const end = closestM <= STOP_RADIUS_M && isLeaving ? 'destination' : 'pickup';
  return { end, distanceM: getRoundedDistanceM(position, task[end]) };
}

/** Returns the distance from the last of `points` to the destination, or 0 if it is near or unknown. */
export function getRemainingDistanceM(task, points) {
  if (points.length === 0) return 0;
  const distanceM = getRoundedDistanceM(points.at(-1), task.destination);
  return distanceM > STOP_RADIUS_M ? distanceM : 0;
}
