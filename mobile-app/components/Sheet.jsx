import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { GUTTER, radii, SHEET_CLOSING_MS, spacing } from '../constants/theme.js';
import { useTheme } from '../context/ThemeContext.jsx';
import { IconButton } from './IconButton.jsx';
import { OverlayModal } from './OverlayModal.jsx';
import { Rise } from './Rise.jsx';
import { Row } from './Row.jsx';
import { Text } from './Text.jsx';

const useOpenSheetCount = create(() => 0);

const changeOpenSheetCount = (delta) => useOpenSheetCount.setState((count) => count + delta);

/** A sheet counts as open until its native fade-out has ended. */
export const useIsSheetOpen = () => useOpenSheetCount() > 0;

/** A bottom sheet, open for as long as it is mounted. `footer` stays in view below `children`. */
export function Sheet({ title, footer, onClose, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomStyle = { paddingBottom: insets.bottom + spacing.md };
  useEffect(() => {
    changeOpenSheetCount(1);
    return () => {
      setTimeout(() => changeOpenSheetCount(-1), SHEET_CLOSING_MS);
    };
  }, []);

  return (
    <OverlayModal label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim, paddingTop: insets.top }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
        <Rise style={[styles.sheet, { backgroundColor: colors.surface }]}>
          <Row style={styles.head}>
            <Text variant="title" role="heading" fills>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.body, footer ? styles.aboveFooter : bottomStyle]}
          >
            {children}
          </ScrollView>
          {footer && <View style={[styles.body, bottomStyle]}>{footer}</View>}
        </Rise>
      </KeyboardAvoidingView>
    </OverlayModal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  outside: { flexGrow: 1, minHeight: spacing.lg, outlineStyle: 'solid', outlineWidth: 0 },
  sheet: { flexShrink: 1, borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl },
  head: { padding: spacing.lg, paddingBottom: spacing.xs },
  body: { gap: GUTTER, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  aboveFooter: { paddingBottom: spacing.sm },
});
