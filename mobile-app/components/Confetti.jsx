import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useProgress } from '../hooks/useProgress.js';

const COLORS = ['#F7B32B', '#F06595', '#4DABF7', '#38D9A9'];
const PARTICLE_INDEXES = Array.from({ length: 20 }, (_, index) => index);

/** Bursts once, on mount, from the centre of `children` to `radius` points. */
export function Confetti({ radius, children }) {
  const progress = useProgress(1400, 150);
  return (
    <View aria-hidden style={styles.container}>
      {PARTICLE_INDEXES.map((index) => (
        <Particle key={index} index={index} radius={radius} progress={progress} />
      ))}
      {children}
    </View>
  );
}

function Particle({ index, radius, progress }) {
  const angle = (index / PARTICLE_INDEXES.length) * 2 * Math.PI;
  const distance = radius * (0.5 + (index % 3) * 0.25);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 6,
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() + 24 * progress.get() ** 2 },
      { rotate: `${(index + 4) * 40 * progress.get()}deg` },
    ],
  }));
  const backgroundColor = COLORS[index % COLORS.length];
  return <Animated.View style={[styles.particle, { backgroundColor }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none', zIndex: 1 },
  particle: { position: 'absolute', width: 6, height: 10, borderRadius: 2 },
});
