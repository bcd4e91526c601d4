import { StyleSheet, View } from 'react-native';
import { GUTTER, radii, spacing } from '../constants/theme.js';
import { useTheme } from '../context/ThemeContext.jsx';
import { Touchable } from './Touchable.jsx';

/** A white card, or a pastel one given a `tone`. With `onPress`, the whole of it is a button. */
export function Card({ tone, style, ...props }) {
  const { colors, tones, shadows } = useTheme();
  const Surface = props.onPress ? Touchable : View;
  const look = tone
    ? { backgroundColor: tones[tone].tint, borderColor: tones[tone].edge }
    : { backgroundColor: colors.surface, borderColor: colors.border, boxShadow: shadows.card };
  return <Surface style={[styles.card, look, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { gap: GUTTER, padding: spacing.md, borderRadius: radii.lg, borderWidth: 1 },
});
