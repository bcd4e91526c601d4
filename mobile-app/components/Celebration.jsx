import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Circle, Path, Svg } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext.jsx';
import { useProgress } from '../hooks/useProgress.js';
import { Confetti } from './Confetti.jsx';

const DrawnPath = Animated.createAnimatedComponent(Path);
const TICK_LENGTH = 30;

/** A tick that draws itself in a burst of confetti. */
export function Celebration() {
  const { success } = useTheme().tones;
  const drawn = useProgress(450, 150);
  const stroke = useAnimatedProps(() => ({ strokeDashoffset: TICK_LENGTH * (1 - drawn.get()) }));
  return (
    <Confetti radius={106}>
      <Svg width={44} height={44} viewBox="0 0 44 44">
        <Circle cx={22} cy={22} r={22} fill={success.tint} />
        <DrawnPath
          d="M13 23l6 6 12-13"
          fill="none"
          stroke={success.ink}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeDasharray={TICK_LENGTH}
          animatedProps={stroke}
        />
      </Svg>
    </Confetti>
  );
}
