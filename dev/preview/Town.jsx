import { useId } from 'react';
import { BLOCK, TOWN_CENTRE } from '../town.js';

const COLORS = {
  light: {
    ground: '#EFECE8',
    street: '#FFFFFF',
    main: '#FCE7B2',
    park: '#CFE8CC',
    lake: '#BBDDF2',
  },
  dark: { ground: '#22202A', street: '#34313F', main: '#4A4452', park: '#22382D', lake: '#1D3147' },
};
const BLOCKS_PER_TILE = 16;
const STREETS = Array.from({ length: BLOCKS_PER_TILE + 1 }, (_, index) => index);
const grid = (lines) => lines.map((at) => `M${at} 0V${BLOCKS_PER_TILE}M0 ${at}H${BLOCKS_PER_TILE}`);

/** Streets, parks and lakes, from one tile that repeats. Its unit is the block. */
export function Town({ projection: { toPixel, perLat, perLng }, isDark }) {
  const id = useId();
  const colors = COLORS[isDark ? 'dark' : 'light'];
  return (
    <>
      <pattern
        id={id}
        width={BLOCKS_PER_TILE}
        height={BLOCKS_PER_TILE}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${toPixel(TOWN_CENTRE)}) scale(${BLOCK.lng * perLng} ${BLOCK.lat * perLat})`}
      >
        <path d={grid(STREETS).join('')} stroke={colors.street} strokeWidth={0.12} />
        <path d="M1 1h2v2H1zM11 12h3v2h-3zM10 3h2v3h-2zM4 10h1v1H4z" fill={colors.park} />
        <rect x={3.2} y={12.2} width={3.6} height={2.6} rx={1.2} fill={colors.lake} />
        <path d={grid([0, 8, 16]).join('')} stroke={colors.main} strokeWidth={0.24} />
      </pattern>
      <rect width="100%" height="100%" fill={colors.ground} />
      <rect width="100%" height="100%" fill={`url(#${id})`} />
    </>
  );
}
