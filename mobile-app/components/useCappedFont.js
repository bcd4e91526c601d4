import { StyleSheet } from 'react-native';
import { MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE } from '../constants/theme.js';
import { useFontScale } from '../context/FontScaleContext.jsx';

const getDefaultMaxScale = (fontSize) =>
  Math.max(1, Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / fontSize));

/**
 * Returns the props with which a Text or TextInput in `style` grows to at most `maxFontScale`.
 * `maxFontSizeMultiplier` would not do, because Android does not apply it to `lineHeight`.
 */
export function useCappedFont(style, maxFontScale) {
  const { fontScale } = useFontScale();
  if (fontScale <= 1) return { style };

  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const maxScale = maxFontScale ?? getDefaultMaxScale(fontSize);
  if (fontScale <= maxScale) return { style };
  const cappedStyle = {
    fontSize: fontSize * maxScale,
    lineHeight: lineHeight && lineHeight * maxScale,
  };
  return { allowFontScaling: false, style: [style, cappedStyle] };
}
