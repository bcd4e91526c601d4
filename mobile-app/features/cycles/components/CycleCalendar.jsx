import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MonthGrid, Row, Text } from '../../../components/index.js';
import { GUTTER, spacing } from '../../../constants/theme.js';
import { useFontScale } from '../../../context/FontScaleContext.jsx';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useDayText } from '../hooks/useDayText.js';
import { listDayMarkers } from '../services/dayMarkers.js';

// The same in dark mode, where the palette's red turns pink. White text on it has a contrast of 5.4.
const FLOW_COLOR = '#C92A2A';

function useMarkerStyles() {
  const { danger, teal } = useTheme().tones;
  return {
    flow: { backgroundColor: FLOW_COLOR },
    logged: { backgroundColor: danger.edge },
    predicted: { borderColor: danger.ink },
    ovulation: { borderColor: teal.ink, borderStyle: 'dotted', borderWidth: 2 },
  };
}

export function CycleCalendar({ log, monthDate, onChangeMonth, onOpenDay }) {
  const { t } = useTranslation();
  const { isNarrow } = useFontScale();
  const markerStyles = useMarkerStyles();
  const { formatSummary, formatAuthor } = useDayText();

  function describeDate(date) {
    const day = log.daysByDate.get(date);
    const markers = listDayMarkers(date, log);
    const estimates = markers.filter((marker) => marker === 'predicted' || marker === 'ovulation');
    const summaryParts = [
      ...(day ? [formatSummary(day), formatAuthor(day)] : []),
      ...estimates.map((marker) => t(`cycle.markers.${marker}`)),
    ];
    const textTone = markers.includes('flow') ? 'onAccent' : 'text';
    return {
      summary: summaryParts.join(', '),
      textTone,
      dotTones: date === log.today ? [textTone] : [],
      style: markers.map((marker) => markerStyles[marker]),
      isDisabled: !day && (!log.canLog || date > log.today),
    };
  }

  return (
    <MonthGrid
      monthDate={monthDate}
      today={log.today}
      describeDate={describeDate}
      onChangeMonth={onChangeMonth}
      onPressDate={onOpenDay}
    >
      <Row wraps style={styles.legend}>
        {Object.entries(markerStyles).map(([marker, style]) => (
          <Row key={marker} gap={6} style={[styles.legendEntry, isNarrow && styles.fullWidthEntry]}>
            <View style={[styles.swatch, style]} />
            <Text variant="caption" tone="soft" fills>
              {t(`cycle.markers.${marker}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </MonthGrid>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: spacing.sm, padding: spacing.sm, paddingTop: GUTTER },
  legendEntry: { flexBasis: '40%', flexGrow: 1 },
  fullWidthEntry: { flexBasis: '100%' },
  swatch: { width: 16, height: 16, borderRadius: 6, borderWidth: 1.5, borderColor: 'transparent' },
});
