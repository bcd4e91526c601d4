import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

const UNLOCKED_COLORS = { emblem: '#FFF6E0', metal: '#FBC443', rim: '#E39A12', ring: '#FFDF85' };
const LOCKED_COLORS = {
  face: '#9A94A2',
  emblem: '#F1EFF3',
  metal: '#CFCAD4',
  rim: '#B3ADBA',
  ring: '#E4E1E8',
};

const FACES = {
  first_ride: { color: '#D6336C', Emblem: Car },
  hundred_km: { color: '#0C8F63', Emblem: Road },
  night_owl: { color: '#4A3AA8', Emblem: Owl },
  rainmaker: { color: '#1C74D0', Emblem: Umbrella },
};

export function MedalArt({ code, size, isLocked }) {
  const { color, Emblem } = FACES[code];
  const colors = isLocked ? LOCKED_COLORS : { ...UNLOCKED_COLORS, face: color };
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path d="M20 40l-7 20 9-2.5 5 6.5 7-20Zm24 0l7 20-9-2.5-5 6.5-7-20Z" fill={colors.face} />
      <Circle
        cx={32}
        cy={27}
        r={23}
        fill={colors.metal}
        stroke={colors.rim}
        strokeWidth={5}
        strokeLinecap="round"
        strokeDasharray="0.1 7.126"
      />
      <Circle cx={32} cy={27} r={23} fill={colors.metal} />
      <Circle cx={32} cy={27} r={18.5} fill={colors.face} stroke={colors.ring} strokeWidth={1.5} />
      <Emblem colors={colors} />
    </Svg>
  );
}

function Car({ colors }) {
  return (
    <G fill={colors.emblem}>
      <Path d="M23 26l2.5-6.5q.6-1.5 2.2-1.5h8.6q1.6 0 2.2 1.5L41 26Z" />
      <Rect x={20.5} y={25} width={23} height={9} rx={3} />
      <Path d="M23 33h4v4h-4Zm14 0h4v4h-4Z" />
      <Path d="M26 25l1.7-4.7h8.6L38 25Z" fill={colors.face} />
      <Circle cx={25} cy={29.5} r={1.7} fill={colors.face} />
      <Circle cx={39} cy={29.5} r={1.7} fill={colors.face} />
    </G>
  );
}

function Road({ colors }) {
  return (
    <G>
      <Path d="M26 19a6 6 0 0 1 12 0Z" fill={colors.metal} />
      <Path d="M29 20.5h6L42 38H22Z" fill={colors.emblem} />
      <Path
        d="M32 22.5v2m0 3v2.5m0 3v3.5"
        stroke={colors.face}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
    </G>
  );
}

function Owl({ colors }) {
  return (
    <G>
      <Path d="M22 15.5l5.5 3h9l5.5-3V29a10 10 0 0 1-20 0Z" fill={colors.emblem} />
      <Circle cx={27.5} cy={25} r={2.6} fill={colors.metal} stroke={colors.face} strokeWidth={2} />
      <Circle cx={36.5} cy={25} r={2.6} fill={colors.metal} stroke={colors.face} strokeWidth={2} />
      <Path d="M30 29h4l-2 4Z" fill={colors.rim} />
    </G>
  );
}

function Umbrella({ colors }) {
  return (
    <G>
      <Path d="M20 28a12 12 0 0 1 24 0q-4-3-8 0-4-3-8 0-4-3-8 0Z" fill={colors.emblem} />
      <Path
        d="M32 26v10a2.5 2.5 0 0 1-5 0"
        fill="none"
        stroke={colors.emblem}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Path
        d="M23 32l-.7 2M41 32l-.7 2M37.5 35.5l-.7 2"
        stroke={colors.metal}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </G>
  );
}
