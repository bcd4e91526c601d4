import { metresBetween } from '@kissmile/core';

// A car often cannot stop at the pin itself.
const PICKUP_RADIUS_M = 150;

/** Returns which `end` of `task` the helper is heading for, and its `distanceM` to the nearest 10. */
export function getNextStop(task, points) {
  const position = points.at(-1);
  const isAtPickup = (point) => metresBetween(point, task.pickup) <= PICKUP_RADIUS_M;
  const end = points.some(isAtPickup) && !isAtPickup(position) ? 'destination' : 'pickup';
  return { end, distanceM: Math.round(metresBetween(position, task[end]) / 10) * 10 };
}
