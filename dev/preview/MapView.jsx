import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOWN_CENTRE } from '../town.js';
import { phone } from './desk.js';
import { Town } from './Town.jsx';

const WHOLE_TOWN = { ...TOWN_CENTRE, latSpan: 0.03, lngSpan: 0.03 };

function createProjection({ lat, lng, latSpan, lngSpan }, { width, height }) {
  const narrowing = Math.cos((lat * Math.PI) / 180);
  const perLat = Math.min(height / latSpan, width / (lngSpan * narrowing));
  const perLng = perLat * narrowing;
  return {
    perLat,
    perLng,
    toPixel: (place) => [
      width / 2 + (place.lng - lng) * perLng,
      height / 2 - (place.lat - lat) * perLat,
    ],
    toPlace: (x, y) => ({
      lat: lat - (y - height / 2) / perLat,
      lng: lng + (x - width / 2) / perLng,
    }),
  };
}

/** A drawn town in place of the phone's map. It shows pins and the route, and takes a tap. */
export function MapView({ view, pins, route, routeColor, isDark, label, onPick }) {
  const [size, setSize] = useState({ width: 340, height: 220 });
  const projection = createProjection(view ?? WHOLE_TOWN, size);
  const line = route.map(projection.toPixel).join(' ');
  useEffect(() => phone.set({ mapPins: pins }), [pins]);

  function pick({ currentTarget, clientX, clientY }) {
    const { left, top } = currentTarget.getBoundingClientRect();
    onPick?.(projection.toPlace(clientX - left, clientY - top));
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <svg role="img" aria-label={label} width="100%" height="100%" onClick={pick}>
        <Town projection={projection} isDark={isDark} />
        <g fill="none" strokeLinecap="round" strokeLinejoin="round">
          <polyline points={line} stroke={isDark ? '#14121A' : 'white'} strokeWidth={8} />
          <polyline data-testid="route" points={line} stroke={routeColor} strokeWidth={5} />
        </g>
        {pins.map((pin) => (
          <g key={pin.id} transform={`translate(${projection.toPixel(pin)})`}>
            <Pin {...pin} />
          </g>
        ))}
      </svg>
    </View>
  );
}

function Pin({ color, emoji }) {
  return emoji ? (
    <text fontSize={26} textAnchor="middle" dominantBaseline="middle">
      {emoji}
    </text>
  ) : (
    <>
      <path d="M0 0C-3-7-11-12-11-20a11 11 0 0 1 22 0C11-12 3-7 0 0Z" fill={color} stroke="white" />
      <circle cy={-20} r={4} fill="white" />
    </>
  );
}
