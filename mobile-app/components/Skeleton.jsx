import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { GUTTER, radii } from '../constants/theme.js';
import { useTheme } from '../context/ThemeContext.jsx';

export function Skeleton() {
  const { t } = useTranslation();
  const block = [styles.block, { backgroundColor: useTheme().colors.border }];
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.blocks, pulse]}
    >
      <View style={block} />
      <View style={block} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: GUTTER },
  block: { height: 88, borderRadius: radii.lg },
});
