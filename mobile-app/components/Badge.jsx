import { StyleSheet } from 'react-native';
import { radii, spacing } from '../constants/theme.js';
import { useTheme } from '../context/ThemeContext.jsx';
import { Row } from './Row.jsx';
import { Text } from './Text.jsx';

export function Badge({ label, tone, icon: Icon }) {
  const { tint, ink } = useTheme().tones[tone];
  return (
    <Row gap={spacing.xs} style={[styles.badge, { backgroundColor: tint }]}>
      {Icon && <Icon size={14} color={ink} />}
      <Text variant="tag" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
});
