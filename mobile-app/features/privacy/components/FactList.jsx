import { StyleSheet, View } from 'react-native';
import { Card, IconBubble, Row, Text } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';

/** One fact for each name in `icons`. `getText` receives "<name>.title" and "<name>.body". */
export function FactList({ icons, getText, tone }) {
  return (
    <Card style={styles.card}>
      {Object.entries(icons).map(([name, icon]) => (
        <Row key={name} accessible style={styles.fact}>
          <IconBubble icon={icon} tone={tone} size={36} />
          <View style={styles.text}>
            <Text variant="strong">{getText(`${name}.title`)}</Text>
            <Text variant="small" tone="soft">
              {getText(`${name}.body`)}
            </Text>
          </View>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  fact: { alignItems: 'flex-start' },
  text: { flex: 1, gap: 2 },
});
