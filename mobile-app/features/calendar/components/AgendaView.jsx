import { addCalendarMonths, iterateOccurrences } from '@kissmile/core';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, ListScreen, Text } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { useLocale } from '../../../context/LocaleContext.jsx';
import { OccurrenceRow } from './OccurrenceRow.jsx';

const ROWS_PER_PAGE = 60;

/** Returns about `rowLimit` rows: a `{ id }` heading for each date, then `{ id, occurrence }` rows. */
function buildAgendaRows(events, range, rowLimit) {
  const rows = [];
  for (const occurrence of iterateOccurrences(events, range)) {
    if (rows.length >= rowLimit) break;
    const isNewDate = occurrence.localDate !== rows.at(-1)?.occurrence.localDate;
    if (isNewDate) rows.push({ id: occurrence.localDate });
    rows.push({ id: occurrence.id, occurrence });
  }
  return rows;
}

export function AgendaView({ events, today, ...screenProps }) {
  const { t } = useTranslation();
  const { format, timeZone } = useLocale();
  const navigation = useNavigation();
  const [rowLimit, setRowLimit] = useState(ROWS_PER_PAGE);
  const [yearCount, setYearCount] = useState(1);
  const toDate = addCalendarMonths(today, 12 * yearCount);
  const rows = useMemo(
    () => buildAgendaRows(events, { fromDate: today, toDate, timeZone }, rowLimit),
    [events, today, toDate, timeZone, rowLimit],
  );
  const isRangeComplete = rows.length < rowLimit;

  const renderRow = ({ id, occurrence }) =>
    occurrence ? (
      <OccurrenceRow occurrence={occurrence} />
    ) : (
      <Text
        variant="label"
        role="heading"
        tone={id === today ? 'accent' : 'soft'}
        style={styles.dateHeading}
      >
        {format.relativeDate(id)}
      </Text>
    );

  const emptyState = (
    <EmptyState
      icon={CalendarDays}
      title={t('calendar.empty')}
      body={t('calendar.emptyBody')}
      actionLabel={t('calendar.addEntry')}
      onAction={() => navigation.navigate('EventForm')}
    />
  );
  const footer = (
    <Button
      small
      variant="plain"
      title={t('calendar.showAfter', { date: format.calendarDate(toDate) })}
      onPress={() => setYearCount(yearCount + 1)}
    />
  );

  return (
    <ListScreen
      {...screenProps}
      gap={spacing.sm}
      items={rows}
      renderItem={renderRow}
      empty={emptyState}
      onEndReached={() => !isRangeComplete && setRowLimit(rowLimit + ROWS_PER_PAGE)}
      ListFooterComponent={isRangeComplete ? footer : null}
    />
  );
}

const styles = StyleSheet.create({
  dateHeading: { marginTop: spacing.xs },
});
