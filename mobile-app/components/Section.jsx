import { StyleSheet, View } from 'react-native';
import { GUTTER, spacing } from '../constants/theme.js';
import { Text } from './Text.jsx';

export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: GUTTER, marginTop: spacing.xs },
});
