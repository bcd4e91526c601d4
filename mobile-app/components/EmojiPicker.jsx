import { StyleSheet } from 'react-native';
import { Text } from './Text.jsx';
import { TileGrid } from './TileGrid.jsx';

/** A `TileGrid` of `emojis`. Screen readers speak an emoji's name, so it is its own label. */
export function EmojiPicker({ emojis, ...props }) {
  const options = emojis.map((emoji) => ({
    value: emoji,
    label: emoji,
    picture: (
      <Text maxFontScale={1} style={styles.emoji}>
        {emoji}
      </Text>
    ),
  }));
  return <TileGrid hidesOptionLabels columnCount={5} options={options} {...props} />;
}

const styles = StyleSheet.create({
  emoji: { fontSize: 24, lineHeight: 30 },
});
