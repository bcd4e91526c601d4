import { countDaysBetween, DAY_MS, getWallClock, MINUTE_MS } from '@kissmile/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, IconBubble, MediaRow, Text } from '../../../components/index.js';
import { GUTTER, radii, spacing } from '../../../constants/theme.js';
import { useLocale } from '../../../context/LocaleContext.jsx';
import { useNow } from '../../../hooks/useNow.js';
import { useEvents } from '../hooks/useEvents.js';
import { useEventText } from '../hooks/useEventText.js';
import { formatDaysUntil } from '../services/countdownText.js';
import { findHomeOccurrence } from '../services/homeOccurrence.js';
import { EVENT_TYPE_STYLES } from './eventStyles.js';

export function NextEventCard() {
  const { t } = useTranslation();
  const { format, timeZone } = useLocale();
  const navigation = useNavigation();
  const { formatTitle } = useEventText();
  const { query, allEvents } = useEvents();
  const now = useNow(MINUTE_MS);
  const occurrence = useMemo(
    () => findHomeOccurrence(allEvents, now, timeZone),
    [allEvents, now, timeZone],
  );
  // Without the couple's events, a distant birthday would pass for the next one.
  if (!query.data || !occurrence) return null;

  const { event, date, localDate, startAt } = occurrence;
  const typeStyle = EVENT_TYPE_STYLES[event.type];

  function formatCountdown() {
    if (!event.allDay && Date.parse(startAt) - now < DAY_MS)
      return t('calendar.inDuration', { duration: format.timeUntil(startAt, now) });
    const dayCount = countDaysBetween(getWallClock(now, timeZone).date, localDate);
    return formatDaysUntil(t, dayCount);
  }

  return (
    <Card style={styles.card} onPress={() => navigation.navigate('Event', { id: event.id, date })}>
      <MediaRow
        leading={<IconBubble size={36} {...typeStyle} />}
        trailing={<Badge tone={typeStyle.tone} label={formatCountdown()} />}
      >
        <Text variant="label" maxLineCount={2}>
          {formatTitle(occurrence)}
        </Text>
        <Text variant="caption" tone="soft">
          {event.allDay ? format.calendarDate(localDate) : format.dayAndTime(startAt)}
        </Text>
      </MediaRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
});
