import { StyleSheet } from 'react-native';
import { Card, IconBubble, MediaRow, Text } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';

/** One fact for each name in `icons`. `getText` receives "<name>.title" and "<name>.body". */
export function FactList({ icons, getText, tone }) {
  return (
    <Card style={styles.card}>
      {Object.entries(icons).map(([name, icon]) => (
        <MediaRow
          key={name}
          accessible
          style={styles.fact}
          textGap={2}
          leading={<IconBubble icon={icon} tone={tone} size={36} />}
        >
          <Text variant="strong">{getText(`${name}.title`)}</Text>
          <Text variant="small" tone="soft">
            {getText(`${name}.body`)}
          </Text>
        </MediaRow>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  fact: { alignItems: 'flex-start' },
});
