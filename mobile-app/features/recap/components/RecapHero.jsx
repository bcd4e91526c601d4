import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MediaRow, Row, Text } from '../../../components/index.js';
import { GUTTER, radii, spacing } from '../../../constants/theme.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { countActivities } from '../services/index.js';

const CHART_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;

/** The total of both partners' activities, above one bar for each day or month. */
export function RecapHero({ recap: { totals, buckets }, unit }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const formatBucket = ({ date }) =>
    unit === 'year' ? format.monthName(date) : format.shortDayAndMonth(date);
  const count = countActivities(totals);
  const maxCount = Math.max(...buckets.map(countActivities));
  const fullestBucket = buckets.findLast((bucket) => countActivities(bucket) === maxCount);
  const chartLabel = buckets
    .filter(countActivities)
    .map((bucket) =>
      t('format.labelled', { label: formatBucket(bucket), value: countActivities(bucket) }),
    )
    .join(', ');

  function renderBar(bucket) {
    const share = countActivities(bucket) / maxCount;
    const style = {
      height: Math.max(MIN_BAR_HEIGHT, share * CHART_HEIGHT),
      opacity: share > 0 ? 1 : 0.35,
    };
    return (
      <View key={bucket.date} style={[styles.bar, style, { backgroundColor: colors.onAccent }]} />
    );
  }

  return (
    <LinearGradient colors={[colors.accent, colors.accentDeep]} style={styles.hero}>
      <MediaRow
        accessible
        leading={
          <Text variant="display" tone="onAccent" maxFontScale={1.2} style={styles.count}>
            {t('format.number', { figure: count })}
          </Text>
        }
      >
        <Text variant="heading" tone="onAccent">
          {t('recap.activities', { count })}
        </Text>
      </MediaRow>
      <View accessible role="img" aria-label={chartLabel} style={styles.chart}>
        <Row gap={unit === 'year' ? spacing.sm : 3} style={styles.bars}>
          {buckets.map(renderBar)}
        </Row>
        <Row style={styles.axis}>
          {[buckets[0], buckets.at(-1)].map((bucket) => (
            <Text key={bucket.date} variant="caption" tone="onAccent">
              {formatBucket(bucket)}
            </Text>
          ))}
        </Row>
      </View>
      <Text variant="label" tone="onAccent">
        {t(`recap.fullest.${unit}`, { when: formatBucket(fullestBucket), total: maxCount })}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { gap: GUTTER, padding: 20, borderRadius: radii.lg },
  count: { fontSize: 48, lineHeight: 56 },
  chart: { gap: spacing.xs },
  bars: { height: CHART_HEIGHT, alignItems: 'flex-end' },
  bar: { flex: 1, borderRadius: 4 },
  axis: { justifyContent: 'space-between' },
});
