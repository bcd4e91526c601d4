import { Text as NativeText, StyleSheet } from 'react-native';
import { typography } from '../constants/theme.js';
import { useFontScale } from '../context/FontScaleContext.jsx';
import { useTheme } from '../context/ThemeContext.jsx';
import { useCappedFont } from './useCappedFont.js';

const NARROW_LINE_COUNT_FACTOR = 3;

/**
 * `tone` names one of the palette's tones, or its 'text', 'soft' or 'onAccent' colour.
 * `maxLineCount` truncates like `numberOfLines`, but allows more lines for large text.
 */
export function Text({
  variant = 'body',
  tone = 'text',
  centred,
  fills,
  maxFontScale,
  maxLineCount,
  style,
  ...props
}) {
  const { colors, tones } = useTheme();
  const { isNarrow } = useFontScale();
  const color = tones[tone]?.ink ?? colors[tone];
  const fontProps = useCappedFont(
    [typography[variant], { color }, centred && styles.centred, fills && styles.fills, style],
    maxFontScale,
  );
  const numberOfLines = maxLineCount && maxLineCount * (isNarrow ? NARROW_LINE_COUNT_FACTOR : 1);
  return <NativeText numberOfLines={numberOfLines} {...fontProps} {...props} />;
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  fills: { flex: 1 },
});
