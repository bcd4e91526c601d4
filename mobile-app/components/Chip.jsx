import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, radii, spacing, TOUCH_TARGET } from '../constants/theme.js';
import { useTheme } from '../context/ThemeContext.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

/** A pill-shaped button. With `isChecked`, give it the `role` 'radio' or 'checkbox'. */
export function Chip({ label, icon: Icon, tone = 'accent', isChecked, style, ...props }) {
  const { colors, tones } = useTheme();
  const colorStyle = isChecked
    ? { backgroundColor: tones[tone].tint, borderColor: tones[tone].ink }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable aria-checked={isChecked} style={[styles.chip, colorStyle, style]} {...props}>
      {Icon && <Icon size={16} strokeWidth={1.8} color={tones[tone].ink} />}
      <Text variant="label" tone={isChecked ? tone : 'soft'} maxLineCount={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One horizontally scrolling line of chips, which extends through the screen's side padding. */
export function ChipScroller(props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: GUTTER,
    borderRadius: radii.lg,
    borderWidth: 1.5,
  },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.md },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
