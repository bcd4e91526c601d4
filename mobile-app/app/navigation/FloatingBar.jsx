import { useIsFocused, useNavigation } from '@react-navigation/native';
import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard, Row, Text, Touchable, useIsSheetOpen } from '../../components/index.js';
import { BAR_MAX_FONT_SCALE, GUTTER, radii, spacing } from '../../constants/theme.js';
import { useFontScale } from '../../context/FontScaleContext.jsx';
import { useScrollerRef } from '../../context/ScrollerContext.jsx';
import { useTheme } from '../../context/ThemeContext.jsx';
import { AddSheet } from './AddSheet.jsx';
import { MAIN_ROUTES } from './mainRoutes.js';

export const FloatingBar = memo(function FloatingBar({ current }) {
  const { t } = useTranslation();
  const { colors, shadows, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const { isCompact, isNarrow } = useFontScale();
  const sideMargin = isCompact || isNarrow ? spacing.sm : spacing.md;
  const [isAdding, setIsAdding] = useState(false);
  // The bar lies below the main button of forms and sheets, and must not get a double tap's second.
  const isFocused = useIsFocused();
  const isSheetOpen = useIsSheetOpen();
  const link = (name) => <BarLink name={name} isCurrent={name === current} />;

  return (
    <>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.55]}
        style={styles.fade}
      />
      <View
        style={[
          styles.pill,
          {
            left: sideMargin,
            right: sideMargin,
            bottom: Math.max(insets.bottom, GUTTER),
            boxShadow: shadows.floating,
            borderColor: colors.border,
          },
        ]}
      >
        <BlurView tint={isDark ? 'dark' : 'light'} style={styles.blur} />
        <Row gap={0} style={[styles.links, { backgroundColor: colors.frosted }]}>
          <Row gap={0} style={styles.half}>
            {link('Home')}
            {link('History')}
          </Row>
          <DoubleTapGuard stage={isFocused}>
            <Touchable
              aria-label={t('navigation.add')}
              onPress={() => setIsAdding(true)}
              style={[styles.add, { backgroundColor: colors.accent }]}
            >
              <Plus size={24} color={colors.onAccent} />
            </Touchable>
          </DoubleTapGuard>
          <Row gap={0} style={styles.half}>
            {link('Activity')}
            {link('Settings')}
          </Row>
        </Row>
        {isSheetOpen && <View collapsable={false} style={StyleSheet.absoluteFill} />}
        {isAdding && <AddSheet onClose={() => setIsAdding(false)} />}
      </View>
    </>
  );
});

const BarLink = memo(function BarLink({ name, isCurrent }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const navigation = useNavigation();
  const { isCompact } = useFontScale();
  const scrollerRef = useScrollerRef();
  const { icon: Icon } = MAIN_ROUTES[name];
  const scrollToTop = () => scrollerRef.current.getScrollResponder().scrollTo({ y: 0 });
  return (
    <Touchable
      role="link"
      accessibilityState={{ selected: isCurrent }}
      onPress={isCurrent ? scrollToTop : () => navigation.navigate(name)}
      style={[styles.link, isCurrent && { backgroundColor: tones.accent.tint }]}
    >
      <Icon size={20} strokeWidth={1.8} color={isCurrent ? tones.accent.ink : colors.soft} />
      <Text
        variant={isCurrent ? 'tag' : 'caption'}
        tone={isCurrent ? 'accent' : 'soft'}
        numberOfLines={1}
        maxFontScale={isCompact ? 1 : BAR_MAX_FONT_SCALE}
      >
        {t(`navigation.${name}`)}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 96, pointerEvents: 'none' },
  pill: {
    position: 'absolute',
    borderRadius: radii.xl,
    borderWidth: 1,
  },
  blur: { position: 'absolute', inset: 0, borderRadius: radii.xl, overflow: 'hidden' },
  links: { padding: 5, borderRadius: radii.xl },
  half: { flex: 1 },
  link: {
    // Widths follow the labels, whose lengths differ between languages.
    flexGrow: 1,
    flexShrink: 1,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.xl,
  },
  add: {
    width: 48,
    height: 48,
    marginHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
