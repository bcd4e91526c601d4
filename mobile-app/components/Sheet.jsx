import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { GUTTER, radii, SHEET_CLOSING_MS, spacing } from '../constants/theme.js';
import { useFontScale } from '../context/FontScaleContext.jsx';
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

/**
 * A bottom sheet, open for as long as it is mounted. `title` and `footer` stay in view around
 * `children`, unless large text leaves too little height.
 */
export function Sheet({ title, footer, onClose, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isShort } = useFontScale();
  const hasFixedFooter = Boolean(footer) && !isShort;
  const bottomStyle = { paddingBottom: insets.bottom + spacing.md };
  useEffect(() => {
    changeOpenSheetCount(1);
    return () => {
      setTimeout(() => changeOpenSheetCount(-1), SHEET_CLOSING_MS);
    };
  }, []);
  // A tapped notification navigates away, and main screens stay mounted. The lock and set-up screens
  // have no `navigation`.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  const heading = (
    <Text variant="title" role="heading">
      {title}
    </Text>
  );
  return (
    <OverlayModal label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim, paddingTop: insets.top }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
        <Rise style={[styles.sheet, { backgroundColor: colors.surface }]}>
          <Row style={[styles.head, isShort && styles.shortHead]}>
            {!isShort && <View style={styles.title}>{heading}</View>}
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.body, hasFixedFooter ? styles.aboveFooter : bottomStyle]}
          >
            {isShort && heading}
            {children}
            {isShort && footer}
          </ScrollView>
          {hasFixedFooter && <View style={[styles.body, bottomStyle]}>{footer}</View>}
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
  shortHead: { justifyContent: 'flex-end', paddingTop: GUTTER },
  title: { flex: 1 },
  body: { gap: GUTTER, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  aboveFooter: { paddingBottom: spacing.sm },
});
