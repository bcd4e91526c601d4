import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../constants/theme.js';
import { Card } from './Card.jsx';
import { IconBubble } from './IconBubble.jsx';
import { Text } from './Text.jsx';

/** A card of one line or two. `children` stand at its end. */
export function ListRow({ icon, iconTone, title, titleLineCount, subtitle, children, ...props }) {
  return (
    <Card style={styles.row} {...props}>
      <IconBubble icon={icon} tone={iconTone} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={titleLineCount}>
          {title}
        </Text>
        <Text variant="small" tone="soft">
          {subtitle}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: GUTTER },
  words: { flex: 1 },
});
