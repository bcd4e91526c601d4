import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, PageIntro } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useDevice } from '../../../context/KissmileContext.jsx';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { SignOutButton } from '../../auth/index.js';

export function LockScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { appLock } = useAccount();
  const { system } = useDevice();
  // Android's Back button would otherwise navigate the hidden screens.
  useEffect(() => system.onBackButton(system.exitApp), [system]);

  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
      contentContainerStyle={styles.content}
    >
      <PageIntro icon={LockKeyhole} title={t('appLock.title')} body={t('appLock.body')} />
      <Button title={t('appLock.unlock')} onPress={appLock.unlockApp} />
      <SignOutButton />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
});
