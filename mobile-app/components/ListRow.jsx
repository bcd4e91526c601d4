import { StyleSheet } from 'react-native';
import { GUTTER } from '../constants/theme.js';
import { Card } from './Card.jsx';
import { IconBubble } from './IconBubble.jsx';
import { MediaRow } from './MediaRow.jsx';
import { Text } from './Text.jsx';

/** A card of one line or two. `children` stand at its end. */
export function ListRow({ icon, iconTone, title, titleLineCount, subtitle, children, ...props }) {
  return (
    <Card style={styles.row} {...props}>
      <MediaRow leading={<IconBubble icon={icon} tone={iconTone} />} trailing={children}>
        <Text variant="strong" maxLineCount={titleLineCount}>
          {title}
        </Text>
        <Text variant="small" tone="soft">
          {subtitle}
        </Text>
      </MediaRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: GUTTER },
});
