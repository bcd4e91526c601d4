/** The drawn town of the stand-in map: a street along every multiple of BLOCK, worldwide. */
export const BLOCK = { lat: 0.002, lng: 0.003 };
export const TOWN_CENTRE = { lat: 45.01, lng: 10.005 };

const METRES_PER_DEGREE = 111_195;
const SPEED_MPS = 13;
const FIX_EVERY_S = 2;

const nearestStreet = (degrees, spacing) => Math.round(degrees / spacing) * spacing;

/** A recording of a drive along the streets: `{ t (seconds), lat, lng, accuracyM }`. */
export function driveThroughTown(from, to) {
  const firstStreet = nearestStreet(from.lat, BLOCK.lat);
  const avenue = nearestStreet((from.lng + to.lng) / 2, BLOCK.lng);
  const lastStreet = nearestStreet(to.lat, BLOCK.lat);
  const corners = [
    { lat: firstStreet, lng: from.lng },
    { lat: firstStreet, lng: avenue },
    { lat: lastStreet, lng: avenue },
    { lat: lastStreet, lng: to.lng },
    to,
  ];
  const positions = corners.flatMap((corner, index) =>
    stepsBetween(corners[index - 1] ?? from, corner),
  );
  return [from, ...positions].map(({ lat, lng }, index) => ({
    t: index * FIX_EVERY_S,
    lat,
    lng,
    accuracyM: 8,
  }));
}

function stepsBetween(from, to) {
  const north = to.lat - from.lat;
  const east = to.lng - from.lng;
  const metres = Math.hypot(north, east * Math.cos((from.lat * Math.PI) / 180)) * METRES_PER_DEGREE;
  const length = Math.ceil(metres / (SPEED_MPS * FIX_EVERY_S));
  return Array.from({ length }, (_, index) => ({
    lat: from.lat + (north * (index + 1)) / length,
    lng: from.lng + (east * (index + 1)) / length,
  }));
}
