import { useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_BAR_SPACE, GUTTER, spacing } from '../constants/theme.js';
import { useFontScale } from '../context/FontScaleContext.jsx';
import { useScrollerRef } from '../context/ScrollerContext.jsx';
import { useTheme } from '../context/ThemeContext.jsx';

/**
 * A scrolling body between a fixed `header` and `footer`, clear of the system bars and keyboard.
 * Where large text leaves too little height, `footer` scrolls with the body.
 */
export function Screen({
  header,
  footer,
  onRefresh,
  hasFloatingBar,
  isCentered,
  gap = spacing.md,
  scroller: Scroller = ScrollView,
  children,
  ...body
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isShort } = useFontScale();
  const scrollerRef = useScrollerRef();
  const hasFixedFooter = Boolean(footer) && !isShort;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const footPadding = Math.max(insets.bottom, spacing.md);
  const bodyPadding = hasFloatingBar ? FLOATING_BAR_SPACE + spacing.md : footPadding;

  function refresh() {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      {header}
      <Scroller
        ref={scrollerRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.body,
          isCentered && styles.centered,
          { gap, paddingBottom: hasFixedFooter ? spacing.md : bodyPadding },
        ]}
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={refresh}
              tintColor={colors.accent}
              colors={[colors.accent]}
            />
          )
        }
        {...body}
      >
        {children}
        {footer && isShort && <View style={styles.scrollingFooter}>{footer}</View>}
      </Scroller>
      {hasFixedFooter && (
        <View style={[styles.footer, { borderColor: colors.border, paddingBottom: footPadding }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  body: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  centered: { flexGrow: 1, justifyContent: 'center' },
  scrollingFooter: { gap: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: GUTTER, borderTopWidth: 1 },
});
