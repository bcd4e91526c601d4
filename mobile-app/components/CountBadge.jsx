import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../constants/theme.js';
import { useTheme } from '../context/ThemeContext.jsx';
import { Text } from './Text.jsx';

/** Shows `count` on its parent's top right corner. The parent's label must include the count. */
export function CountBadge({ count }) {
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.accent }]}>
      <Text variant="tag" tone="onAccent" centred maxFontScale={1.2}>
        {count > 9 ? '9+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.full,
  },
});
