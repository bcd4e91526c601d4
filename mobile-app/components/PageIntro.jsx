import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme.js';
import { IconBubble } from './IconBubble.jsx';
import { Text } from './Text.jsx';

/** A large icon above a centred heading and one or two sentences. */
export function PageIntro({ icon, tone, title, body }) {
  return (
    <View style={styles.intro}>
      <IconBubble icon={icon} tone={tone} size={72} />
      <Text variant="heading" role="heading" centred>
        {title}
      </Text>
      <Text tone="soft" centred>
        {body}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
});
