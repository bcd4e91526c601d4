import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../constants/theme.js';
import { useFontScale } from '../context/FontScaleContext.jsx';
import { useTheme } from '../context/ThemeContext.jsx';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { Row } from './Row.jsx';
import { Text } from './Text.jsx';

/** A control under its label, with its error or hint below. */
export function Field({ label, error, hint, onLayout, children }) {
  useAnnouncement(error);
  return (
    <View style={styles.field} onLayout={onLayout}>
      {Boolean(label) && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(error || hint) && (
        <Text variant="small" tone={error ? 'danger' : 'soft'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Text>
      )}
    </View>
  );
}

/** The rounded frame that text and date fields share. */
export function FieldFrame({ icon: Icon, iconTone = 'neutral', isActive, isInvalid, children }) {
  const { colors, tones } = useTheme();
  const { isNarrow } = useFontScale();
  // Focus is not drawn in the accent, because rose would pass for an error.
  const highlight = (isInvalid && tones.danger.ink) || (isActive && colors.text);
  return (
    <Row
      gap={0}
      style={[
        styles.frame,
        { backgroundColor: colors.field, borderColor: highlight || colors.border },
      ]}
    >
      {Icon && !isNarrow && (
        <View style={styles.icon}>
          <Icon size={20} strokeWidth={1.8} color={tones[iconTone].ink} />
        </View>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: { minHeight: 54, paddingHorizontal: spacing.xs, borderRadius: radii.md, borderWidth: 1.5 },
  icon: { paddingLeft: 10 },
});
