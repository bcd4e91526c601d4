import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

const SpringyPressable = Animated.createAnimatedComponent(Pressable);

/** Whatever can be tapped: it dips under the finger and springs back. */
export function Touchable({ role = 'button', disabled, style, ...props }) {
  const pressed = useSharedValue(0);
  const feedback = useAnimatedStyle(() => ({
    opacity: disabled ? 0.5 : 1 - 0.15 * pressed.get(),
    transform: [{ scale: 1 - 0.04 * pressed.get() }],
  }));

  return (
    <SpringyPressable
      role={role}
      disabled={disabled}
      onPressIn={() => pressed.set(withTiming(1, { duration: 80 }))}
      onPressOut={() => pressed.set(withSpring(0))}
      style={[style, feedback]}
      {...props}
    />
  );
}
