import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER, spacing } from '../constants/theme.js';
import { useTheme } from '../context/ThemeContext.jsx';
import { Card } from './Card.jsx';
import { Row } from './Row.jsx';
import { Text } from './Text.jsx';

/** Two `StatTile`s on a line, or one if its text needs the width. */
export const StatTileGrid = (props) => (
  <Row wraps gap={spacing.sm} style={styles.grid} {...props} />
);

export function StatTile({ icon: Icon, tone, label, value }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <Card
      accessible
      role="group"
      aria-label={t('format.labelled', { label, value })}
      tone={tone}
      style={styles.tile}
    >
      <Icon size={22} strokeWidth={1.8} color={tones[tone].ink} />
      <View style={styles.text}>
        <Text variant="title" style={styles.value}>
          {value}
        </Text>
        <Text variant="caption" tone="soft">
          {label}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: GUTTER,
    paddingRight: spacing.xs,
    paddingVertical: 10,
  },
  text: { flexShrink: 1 },
  value: { fontVariant: ['tabular-nums'] },
});
