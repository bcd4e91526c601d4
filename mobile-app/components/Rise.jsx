import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useProgress } from '../hooks/useProgress.js';

/** Fades its children in from a little below. */
export function Rise({ delayMs = 0, style, children }) {
  const progress = useProgress(260, delayMs);
  const motion = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: 12 * (1 - progress.get()) }],
  }));
  return <Animated.View style={[style, motion]}>{children}</Animated.View>;
}
