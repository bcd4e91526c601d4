import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

const CREAM = '#FFF6E0';
const GOLD = '#FBC443';

const FACES = {
  first_ride: { color: '#D6336C', Emblem: Car },
  hundred_km: { color: '#0C8F63', Emblem: Road },
  night_owl: { color: '#4A3AA8', Emblem: Owl },
  rainmaker: { color: '#1C74D0', Emblem: Umbrella },
};

export function MedalArt({ code, size }) {
  const { color, Emblem } = FACES[code];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path d="M20 40l-7 20 9-2.5 5 6.5 7-20Zm24 0l7 20-9-2.5-5 6.5-7-20Z" fill={color} />
      <Circle
        cx={32}
        cy={27}
        r={23}
        fill={GOLD}
        stroke="#E39A12"
        strokeWidth={5}
        strokeLinecap="round"
        strokeDasharray="0.1 7.126"
      />
      <Circle cx={32} cy={27} r={23} fill={GOLD} />
      <Circle cx={32} cy={27} r={18.5} fill={color} stroke="#FFDF85" strokeWidth={1.5} />
      <Emblem ground={color} />
    </Svg>
  );
}

function Car({ ground }) {
  return (
    <G fill={CREAM}>
      <Path d="M23 26l2.5-6.5q.6-1.5 2.2-1.5h8.6q1.6 0 2.2 1.5L41 26Z" />
      <Rect x={20.5} y={25} width={23} height={9} rx={3} />
      <Path d="M23 33h4v4h-4Zm14 0h4v4h-4Z" />
      <Path d="M26 25l1.7-4.7h8.6L38 25Z" fill={ground} />
      <Circle cx={25} cy={29.5} r={1.7} fill={ground} />
      <Circle cx={39} cy={29.5} r={1.7} fill={ground} />
    </G>
  );
}

function Road({ ground }) {
  return (
    <G>
      <Path d="M26 19a6 6 0 0 1 12 0Z" fill={GOLD} />
      <Path d="M29 20.5h6L42 38H22Z" fill={CREAM} />
      <Path
        d="M32 22.5v2m0 3v2.5m0 3v3.5"
        stroke={ground}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
    </G>
  );
}

function Owl({ ground }) {
  return (
    <G>
      <Path d="M22 15.5l5.5 3h9l5.5-3V29a10 10 0 0 1-20 0Z" fill={CREAM} />
      <Circle cx={27.5} cy={25} r={2.6} fill={GOLD} stroke={ground} strokeWidth={2} />
      <Circle cx={36.5} cy={25} r={2.6} fill={GOLD} stroke={ground} strokeWidth={2} />
      <Path d="M30 29h4l-2 4Z" fill="#E39A12" />
    </G>
  );
}

function Umbrella() {
  return (
    <G>
      <Path d="M20 28a12 12 0 0 1 24 0q-4-3-8 0-4-3-8 0-4-3-8 0Z" fill={CREAM} />
      <Path
        d="M32 26v10a2.5 2.5 0 0 1-5 0"
        fill="none"
        stroke={CREAM}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Path
        d="M23 32l-.7 2M41 32l-.7 2M37.5 35.5l-.7 2"
        stroke={GOLD}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </G>
  );
}
