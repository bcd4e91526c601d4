import { millisBetween, SECOND_MS } from '@kissmile/core';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Row, Text } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useNow } from '../../../hooks/useNow.js';

export function RideFigures({ task, distanceM }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(SECOND_MS);
  const seconds = Math.max(
    0,
    Math.round(millisBetween(task.startedAt, task.endedAt ?? now) / SECOND_MS),
  );
  return (
    <Row wraps gap={spacing.sm}>
      <Figure
        icon={Timer}
        tone="info"
        label={t('pickup.elapsed')}
        value={format.stopwatch(seconds)}
      />
      <Figure
        icon={Route}
        tone={task.noRoute ? 'neutral' : 'success'}
        label={t(task.noRoute ? 'tasks.noRoute' : 'pickup.distance')}
        value={format.distance(distanceM)}
      />
    </Row>
  );
}

function Figure({ icon: Icon, tone, label, value }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <Card
      accessible
      role="group"
      aria-label={t('format.labelled', { label, value })}
      tone={tone}
      style={styles.figure}
    >
      <Icon size={22} strokeWidth={1.8} color={tones[tone].ink} />
      <View>
        <Text variant="title" style={styles.value}>
          {value}
        </Text>
        <Text variant="caption" tone="soft">
          {label}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexGrow: 1,
    minWidth: '48%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
  },
  value: { fontVariant: ['tabular-nums'] },
});
