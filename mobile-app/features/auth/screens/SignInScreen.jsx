import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Logo, Text } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { useKissmile } from '../../../context/KissmileContext.jsx';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { AddressVerification } from '../components/AddressVerification.jsx';

export function SignInScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { session, signIn } = useKissmile();
  const hasExpired = useStore(session, (state) => state.hasExpired);
  const insets = useSafeAreaInsets();
  const logoSize = useWindowDimensions().height < 640 ? 56 : 112;

  return (
    <LinearGradient colors={[colors.accent, colors.accentDeep]} style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.page, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.brand}>
            <Logo size={logoSize} color={colors.onAccent} ground={colors.accent} />
            <Text variant="display" tone="onAccent">
              {t('common.appName')}
            </Text>
            <Text tone="onAccent" centred>
              {t('common.tagline')}
            </Text>
          </View>
          <AddressVerification
            title={t('signIn.title')}
            intro={t(hasExpired ? 'signIn.expired' : 'signIn.intro')}
            submitLabel={t('signIn.submit')}
            verifyCode={signIn}
            style={styles.card}
          />
        </ScrollView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.md },
  brand: { alignItems: 'center', gap: spacing.xs },
  card: { borderWidth: 0 },
});
