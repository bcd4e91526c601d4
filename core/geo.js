const EARTH_RADIUS_M = 6_371_000;

const radians = (degrees) => (degrees * Math.PI) / 180;
const haversine = (degrees) => Math.sin(radians(degrees) / 2) ** 2;

export function metresBetween(from, to) {
  const parallels = Math.cos(radians(from.lat)) * Math.cos(radians(to.lat));
  const halfChordSquared = haversine(to.lat - from.lat) + parallels * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, halfChordSquared)));
}

export function pathMetres(points) {
  return points
    .slice(1)
    .reduce((sum, point, index) => sum + metresBetween(points[index], point), 0);
}
