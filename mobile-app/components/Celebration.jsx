import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Path, Svg } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext.jsx';
import { useProgress } from '../hooks/useProgress.js';

const DrawnPath = Animated.createAnimatedComponent(Path);
const TICK_LENGTH = 30;
const CONFETTI_COLORS = ['#F7B32B', '#F06595', '#4DABF7', '#38D9A9'];
const PIECES = Array.from({ length: 20 }, (_, index) => index);

/** A tick that draws itself in a burst of confetti. */
export function Celebration() {
  const { success } = useTheme().tones;
  const drawn = useProgress(450, 150);
  const burst = useProgress(1400, 150);
  const stroke = useAnimatedProps(() => ({ strokeDashoffset: TICK_LENGTH * (1 - drawn.get()) }));
  return (
    <View aria-hidden style={styles.stage}>
      {PIECES.map((index) => (
        <Confetto key={index} index={index} burst={burst} />
      ))}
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
    </View>
  );
}

function Confetto({ index, burst }) {
  const angle = (index / PIECES.length) * 2 * Math.PI;
  const reach = 50 + (index % 3) * 28;
  const flight = useAnimatedStyle(() => ({
    opacity: 1 - burst.get() ** 6,
    transform: [
      { translateX: Math.cos(angle) * reach * burst.get() },
      { translateY: Math.sin(angle) * reach * burst.get() + 24 * burst.get() ** 2 },
      { rotate: `${(index + 4) * 40 * burst.get()}deg` },
    ],
  }));
  return (
    <Animated.View
      style={[
        styles.confetto,
        { backgroundColor: CONFETTI_COLORS[index % CONFETTI_COLORS.length] },
        flight,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none', zIndex: 1 },
  confetto: { position: 'absolute', width: 6, height: 10, borderRadius: 2 },
});
