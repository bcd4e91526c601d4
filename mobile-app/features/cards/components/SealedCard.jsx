import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Svg } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { Text } from '../../../components/index.js';
import { radii, spacing } from '../../../constants/theme.js';
import { useDevice } from '../../../context/KissmileContext.jsx';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useMe } from '../../profile/index.js';
import { CARD_WRAPPERS } from '../art/wrappers.jsx';

const WRAPPER_SIZE = 220;
const OPENING_DURATION_MS = 800;
const HALO_TONES = { thanks: 'accent', bottle: 'teal', holiday: 'violet' };

/** An unread card in its wrapper. A tap plays the opening animation, then calls `onOpened`. */
export function SealedCard({ kind, onOpened }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { haptics } = useDevice();
  const { partnerName: name } = useMe();
  const { Base, Lid } = CARD_WRAPPERS[kind];
  const [isOpening, setIsOpening] = useState(false);
  const swayProgress = useSharedValue(0);
  const openProgress = useSharedValue(0);

  useEffect(() => {
    const sway = withTiming(1, { duration: 1600, easing: Easing.inOut(Easing.sin) });
    swayProgress.set(withRepeat(sway, -1, true));
  }, [swayProgress]);

  const wrapperStyle = useAnimatedStyle(() => ({
    opacity: 1 - openProgress.get() ** 8,
    transform: [
      { translateY: -8 * swayProgress.get() },
      { rotate: `${6 * swayProgress.get() - 3}deg` },
      { scale: 1 + 0.15 * openProgress.get() },
    ],
  }));
  const lidStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -80 * openProgress.get() },
      { rotate: `${-16 * openProgress.get()}deg` },
    ],
  }));

  function openCard() {
    setIsOpening(true);
    haptics.tap();
    openProgress.set(
      withTiming(1, { duration: OPENING_DURATION_MS }, (isFinished) => {
        if (isFinished) scheduleOnRN(onOpened);
      }),
    );
  }

  return (
    <Pressable role="button" disabled={isOpening} onPress={openCard} style={styles.button}>
      <View aria-hidden style={[styles.halo, { backgroundColor: tones[HALO_TONES[kind]].tint }]}>
        <Animated.View style={wrapperStyle}>
          <Svg width={WRAPPER_SIZE} height={WRAPPER_SIZE} viewBox="0 0 200 200">
            <Base />
          </Svg>
          <Animated.View style={[StyleSheet.absoluteFill, lidStyle]}>
            <Svg width={WRAPPER_SIZE} height={WRAPPER_SIZE} viewBox="0 0 200 200">
              <Lid />
            </Svg>
          </Animated.View>
        </Animated.View>
      </View>
      <Text variant="title" centred>
        {t(`cards.sealed.${kind}`, { name })}
      </Text>
      <Text variant="strong" tone="accent" centred>
        {t('cards.tapToOpen')}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: spacing.sm, paddingTop: '14%', paddingBottom: spacing.lg },
  halo: { marginBottom: spacing.md, padding: spacing.lg, borderRadius: radii.full },
});
