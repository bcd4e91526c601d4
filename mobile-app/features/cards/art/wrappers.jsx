// What an unread card arrives in, on a 200 × 200 view box. `Lid` lifts off `Base` when it opens.
import { Circle, Path, Rect } from 'react-native-svg';
import { Bottle, Cork, Heart, Positioned } from './shapes.jsx';

const BOTTLE_POSITION = { x: 100, y: 108, scale: 1.25 };

export const CARD_WRAPPERS = {
  thanks: {
    Base: () => (
      <>
        <Rect x={16} y={48} width={168} height={112} rx={10} fill="#E9A08C" />
        <Rect x={30} y={54} width={140} height={80} rx={4} fill="#FFFAF3" />
        <Path d="M74 68h52M84 80h32" stroke="#E9A08C" strokeWidth={3} strokeLinecap="round" />
        <Path d="M16 56l84 58 84-58v94q0 10-10 10H26q-10 0-10-10Z" fill="#FFD3C2" />
        <Path d="M19 157l81-54 81 54q-3 3-7 3H26q-4 0-7-3Z" fill="#FFDFD1" />
      </>
    ),
    Lid: () => (
      <>
        <Path d="M16 58q0-10 10-10h148q10 0 10 10l-77 60q-7 5-14 0Z" fill="#F8B9A4" />
        <Circle cx={100} cy={114} r={19} fill="#C92A5B" />
        <Circle cx={100} cy={114} r={14.5} fill="none" stroke="#E9648C" strokeWidth={1.5} />
        <Heart x={100} y={114.5} scale={0.85} fill="#FFE1E8" />
      </>
    ),
  },
  bottle: {
    Base: () => (
      <Positioned {...BOTTLE_POSITION}>
        <Bottle />
      </Positioned>
    ),
    Lid: () => (
      <Positioned {...BOTTLE_POSITION} y={101}>
        <Cork />
      </Positioned>
    ),
  },
  holiday: {
    Base: () => (
      <>
        <Rect x={42} y={86} width={116} height={88} rx={8} fill="#7C5CE0" />
        <Rect x={89} y={86} width={22} height={88} fill="#F2B63C" />
        <Heart x={65} y={122} scale={0.7} angle={-12} fill="#C9B8FA" />
        <Heart x={135} y={150} scale={0.7} angle={12} fill="#C9B8FA" />
      </>
    ),
    Lid: () => (
      <>
        <Path
          d="M100 66C84 24 48 36 62 56q8 9 38 10C116 24 152 36 138 56q-8 9-38 10Z"
          fill="none"
          stroke="#F2B63C"
          strokeWidth={9}
          strokeLinejoin="round"
        />
        <Rect x={33} y={66} width={134} height={30} rx={8} fill="#9678F0" />
        <Rect x={87} y={66} width={26} height={30} fill="#F9CF6B" />
      </>
    ),
  },
};
