import { useEffect } from 'react';
import { Easing, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

/** A shared value that runs from 0 to 1 on mount. With reduced motion, it jumps there. */
export function useProgress(duration, delayMs = 0) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration, easing: Easing.out(Easing.cubic) })));
  }, [progress, duration, delayMs]);
  return progress;
}
