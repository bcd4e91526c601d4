import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card, Logo, Text } from '../../../components/index.js';
import { radii, spacing } from '../../../constants/theme.js';
import { useLocale } from '../../../context/LocaleContext.jsx';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { AddressForm } from '../components/AddressForm.jsx';
import { CodeForm } from '../components/CodeForm.jsx';

export function SignInScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { region } = useLocale();
  const insets = useSafeAreaInsets();
  const logoSize = useWindowDimensions().height < 640 ? 56 : 112;
  const [typed, setTyped] = useState({ channel: 'email', email: '', phone: '' });
  const [sentTo, setSentTo] = useState(null);
  const address = { [typed.channel]: typed[typed.channel].trim(), region };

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
          <Card style={styles.card}>
            {sentTo ? (
              <CodeForm address={sentTo} onBack={() => setSentTo(null)} />
            ) : (
              <AddressForm
                typed={typed}
                address={address}
                onChange={(changes) => setTyped({ ...typed, ...changes })}
                onSent={setSentTo}
              />
            )}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.md },
  brand: { alignItems: 'center', gap: spacing.xs },
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.xl, borderWidth: 0 },
});
