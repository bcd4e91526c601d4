import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';

export function FormHead({ title, intro }) {
  return (
    <View style={styles.head}>
      <Text variant="title" role="heading" centred>
        {title}
      </Text>
      <Text variant="small" tone="soft" centred>
        {intro}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { gap: spacing.xs },
});
