const NARROWEST_SPAN = 0.012;
const MARGIN = 1.6;

const wrapLongitude = (lng) => ((((lng + 180) % 360) + 360) % 360) - 180;

function extent(values, widest) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return {
    middle: (low + high) / 2,
    span: Math.min(Math.max((high - low) * MARGIN, NARROWEST_SPAN), widest),
  };
}

/** The centre and spans that show all these places, or null for none. */
export function viewAround(places) {
  if (places.length === 0) return null;
  const north = extent(
    places.map(({ lat }) => lat),
    170,
  );
  // Measured from the first place, so that a ride across the date line stays short.
  const east = extent(
    places.map(({ lng }) => wrapLongitude(lng - places[0].lng)),
    350,
  );
  return {
    lat: north.middle,
    lng: wrapLongitude(places[0].lng + east.middle),
    latSpan: north.span,
    lngSpan: east.span,
  };
}
