import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, spacing, TOUCH_TARGET } from '../constants/theme.js';
import { useFontScale } from '../context/FontScaleContext.jsx';
import { useTheme } from '../context/ThemeContext.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

export function Button({
  title,
  icon: Icon,
  variant = 'primary',
  small,
  busy,
  disabled,
  maxFontScale,
  style,
  ...props
}) {
  const { colors, tones } = useTheme();
  const { isNarrow } = useFontScale();
  const { tint, ink } = {
    primary: { tint: colors.accent, ink: colors.onAccent },
    soft: tones.accent,
    neutral: { tint: tones.neutral.tint, ink: colors.text },
    danger: tones.danger,
    raised: { tint: colors.surface, ink: colors.text },
    plain: { tint: 'transparent', ink: tones.accent.ink },
  }[variant];

  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, small && styles.small, { backgroundColor: tint }, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        Icon && !isNarrow && <Icon size={18} color={ink} />
      )}
      <Text
        variant={small ? 'label' : 'strong'}
        centred
        maxFontScale={maxFontScale}
        style={[styles.title, { color: ink }]}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  small: { minHeight: TOUCH_TARGET },
  title: { flexShrink: 1 },
});
