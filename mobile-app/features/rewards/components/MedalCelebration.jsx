import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  Card,
  Confetti,
  DoubleTapGuard,
  OverlayModal,
  Text,
  useIsSheetOpen,
} from '../../../components/index.js';
import { radii, spacing } from '../../../constants/theme.js';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useDevice } from '../../../context/KissmileContext.jsx';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useProgress } from '../../../hooks/useProgress.js';
import { useMedals } from '../hooks/useMedals.js';
import { createCelebratedWrite } from '../services/index.js';
import { CoinGain } from './CoinGain.jsx';
import { MedalArt } from './MedalArt.jsx';

/** Shows each newly unlocked medal once, in a dialog over the focused screen. */
export function MedalCelebration() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { outbox } = useAccount();
  const isFocused = useIsFocused();
  // iOS cannot present a second modal from the same view controller.
  const isSheetOpen = useIsSheetOpen();
  const [dismissedCodes, setDismissedCodes] = useState([]);
  const medal = useMedals().find(
    ({ code, unlockedAt, isCelebrated }) =>
      unlockedAt && !isCelebrated && !dismissedCodes.includes(code),
  );
  if (!medal || !isFocused || isSheetOpen) return null;

  function dismissMedal() {
    setDismissedCodes([...dismissedCodes, medal.code]);
    // If the write cannot be stored, the only effect is that the dialog shows again later.
    outbox.add(createCelebratedWrite([medal.code])).catch(() => {});
  }

  return (
    <OverlayModal label={t('rewards.medalUnlocked')} onClose={dismissMedal}>
      <ScrollView
        style={{ backgroundColor: colors.scrim }}
        contentContainerStyle={[
          styles.scrim,
          { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        <MedalDialog key={medal.code} medal={medal} onDismiss={dismissMedal} />
      </ScrollView>
    </OverlayModal>
  );
}

function MedalDialog({ medal, onDismiss }) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const progress = useProgress(600);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ scale: progress.get() }, { rotate: `${-40 * (1 - progress.get())}deg` }],
  }));
  useEffect(() => {
    haptics.success();
  }, [haptics]);

  return (
    <Card style={styles.dialog}>
      <Confetti radius={190}>
        <Animated.View style={zoomStyle}>
          <MedalArt code={medal.code} size={148} />
        </Animated.View>
      </Confetti>
      <Text variant="label" tone="accent" centred>
        {t('rewards.medalUnlocked')}
      </Text>
      <Text variant="display" role="heading" centred>
        {t(`rewards.medals.${medal.code}`)}
      </Text>
      <Text tone="soft" centred>
        {t(`achievements.congratulations.${medal.code}`)}
      </Text>
      <CoinGain amount={medal.coins} />
      <DoubleTapGuard stage={medal.code} style={styles.action}>
        <Button title={t('achievements.dismiss')} onPress={onDismiss} />
      </DoubleTapGuard>
    </Card>
  );
}

const styles = StyleSheet.create({
  scrim: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  dialog: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg, borderRadius: radii.xl },
  action: { alignSelf: 'stretch', marginTop: spacing.sm },
});
