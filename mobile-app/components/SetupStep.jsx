import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../constants/theme.js';
import { useTheme } from '../context/ThemeContext.jsx';
import { IconBubble } from './IconBubble.jsx';
import { Row } from './Row.jsx';
import { Screen } from './Screen.jsx';
import { Text } from './Text.jsx';

const STEPS = [1, 2];

/** One of the screens between signing in and Home. */
export function SetupStep({ step, icon, title, intro, action, footer, children }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  return (
    <Screen footer={footer}>
      <View style={styles.head}>
        {action && <View style={styles.action}>{action}</View>}
        <Row
          accessible
          role="img"
          aria-label={t('common.step', { step, steps: STEPS.length })}
          gap={spacing.sm}
          style={styles.dots}
        >
          {STEPS.map((each) => (
            <View
              key={each}
              style={[
                styles.dot,
                each === step && styles.current,
                { backgroundColor: each <= step ? colors.accent : tones.accent.edge },
              ]}
            />
          ))}
        </Row>
        <IconBubble icon={icon} size={80} />
        <Text variant="display" role="heading" centred>
          {title}
        </Text>
        <Text tone="soft" centred>
          {intro}
        </Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
  action: { position: 'absolute', top: 0, right: 0 },
  dots: { paddingVertical: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radii.full },
  current: { width: 24 },
});
