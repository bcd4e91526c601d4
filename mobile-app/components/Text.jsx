import { Text as NativeText, StyleSheet } from 'react-native';
import { typography } from '../constants/theme.js';
import { useTheme } from '../context/ThemeContext.jsx';

/** `tone` names one of the palette's tones, or its 'text', 'soft' or 'onAccent' colour. */
export function Text({ variant = 'body', tone = 'text', centred, fills, style, ...props }) {
  const { colors, tones } = useTheme();
  const color = tones[tone]?.ink ?? colors[tone];
  return (
    <NativeText
      style={[
        typography[variant],
        { color },
        centred && styles.centred,
        fills && styles.fills,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  fills: { flex: 1 },
});
