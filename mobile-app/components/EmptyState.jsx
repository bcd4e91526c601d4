import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme.js';
import { Button } from './Button.jsx';
import { IconBubble } from './IconBubble.jsx';
import { Text } from './Text.jsx';

export function EmptyState({ icon, tone, title, body, actionLabel, onAction }) {
  return (
    <View style={styles.state}>
      <IconBubble icon={icon} tone={tone} size={72} />
      <Text variant="strong" centred style={styles.apart}>
        {title}
      </Text>
      {body && (
        <Text variant="small" tone="soft" centred>
          {body}
        </Text>
      )}
      {onAction && (
        <Button small variant="soft" title={actionLabel} onPress={onAction} style={styles.apart} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  apart: { marginTop: spacing.md },
});
