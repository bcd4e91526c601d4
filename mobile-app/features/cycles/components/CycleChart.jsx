import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, memoizeByValue, Section, Text, Touchable } from '../../../components/index.js';
import { radii, spacing, TOUCH_TARGET } from '../../../constants/theme.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useQueueWrite } from '../../../hooks/useQueueWrite.js';
import { createReviewWrite } from '../services/index.js';

const MAX_BAR_COUNT = 12;

/** One bar for each past cycle, latest first. The owner taps a bar to leave it out of the mean. */
export const CycleChart = memoizeByValue(function CycleChart({
  allCycles,
  forecast,
  ownerId,
  isOwn,
}) {
  const { t } = useTranslation();
  const queueWrite = useQueueWrite();
  const cycles = allCycles.slice(-MAX_BAR_COUNT).reverse();
  if (cycles.length === 0) return null;

  const maxLength = Math.max(...cycles.map(({ length }) => length));
  const toggleCycle = ({ start, isExcluded }) =>
    queueWrite(createReviewWrite(ownerId, start, { isCycleExcluded: !isExcluded }));

  return (
    <Section title={t('cycle.chartTitle')}>
      <Card style={styles.card}>
        <Text variant="small">
          {t(forecast.cycleCount > 0 ? 'cycle.mean' : 'cycle.defaultMean', forecast)}
        </Text>
        <View>
          {cycles.map((cycle) => (
            <CycleBar
              key={cycle.start}
              cycle={cycle}
              maxLength={maxLength}
              onToggle={isOwn ? () => toggleCycle(cycle) : null}
            />
          ))}
        </View>
        {isOwn && (
          <Text variant="caption" tone="soft">
            {t('cycle.chartHint')}
          </Text>
        )}
      </Card>
    </Section>
  );
});

function CycleBar({ cycle: { start, length, isExcluded }, maxLength, onToggle }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const date = useFormat().dayAndMonth(start);
  const lengthText = t(isExcluded ? 'cycle.excludedLength' : 'cycle.length', { count: length });
  const Container = onToggle ? Touchable : View;
  const roleProps = onToggle
    ? { role: 'checkbox', 'aria-checked': !isExcluded, onPress: onToggle }
    : { role: 'group', accessible: true };
  const StateIcon = isExcluded ? CircleMinus : CircleCheck;
  const barStyle = {
    width: `${(100 * length) / maxLength}%`,
    backgroundColor: isExcluded ? tones.neutral.edge : tones.accent.ink,
  };

  return (
    <Container
      aria-label={t('cycle.barLabel', { date, length: lengthText })}
      style={styles.row}
      {...roleProps}
    >
      <View style={styles.plot}>
        <View style={styles.labels}>
          <Text variant="small" tone="soft">
            {date}
          </Text>
          <Text variant="label" tone={isExcluded ? 'soft' : 'text'}>
            {lengthText}
          </Text>
        </View>
        <View style={[styles.bar, barStyle]} />
      </View>
      {onToggle && (
        <StateIcon
          size={22}
          strokeWidth={1.8}
          color={isExcluded ? colors.outline : tones.accent.ink}
        />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  plot: { flex: 1, gap: 2, paddingVertical: 6 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  bar: { height: 8, borderRadius: radii.full },
});
