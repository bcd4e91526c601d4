import { metresBetween } from '@kissmile/core';

// A car often cannot stop at the pin itself.
const PICKUP_RADIUS_M = 500;
// How far beyond its closest approach the car must be to count as having left.
const DEPARTURE_MARGIN_M = 200;

/** Returns which `end` of `task` the helper is heading for, and its `distanceM` to the nearest 10. */
export function getNextStop(task, points) {
  const position = points.at(-1);
  const closestM = points.reduce(
    (minimumM, point) => Math.min(minimumM, metresBetween(point, task.pickup)),
    Infinity,
  );
  const isLeaving = metresBetween(position, task.pickup) > closestM + DEPARTURE_MARGIN_M;
  const end = closestM <= PICKUP_RADIUS_M && isLeaving ? 'destination' : 'pickup';
  return { end, distanceM: Math.round(metresBetween(position, task[end]) / 10) * 10 };
}
