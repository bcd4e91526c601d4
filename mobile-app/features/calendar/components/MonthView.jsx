import { getMonthRange, listOccurrences } from '@kissmile/core';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListScreen, MonthGrid, Section } from '../../../components/index.js';
import { useLocale } from '../../../context/LocaleContext.jsx';
import { EVENT_TYPE_STYLES } from './eventStyles.js';
import { OccurrenceRow } from './OccurrenceRow.jsx';

function groupByLocalDate(occurrences) {
  const groups = {};
  for (const occurrence of occurrences) {
    groups[occurrence.localDate] ??= [];
    groups[occurrence.localDate].push(occurrence);
  }
  return groups;
}

export function MonthView({ events, today, selectedDate, onSelectDate, ...screenProps }) {
  const { t } = useTranslation();
  const { format, timeZone } = useLocale();
  const navigation = useNavigation();
  const month = selectedDate.slice(0, 7);
  const occurrencesByDate = useMemo(
    () => groupByLocalDate(listOccurrences(events, { ...getMonthRange(month), timeZone })),
    [events, month, timeZone],
  );

  function describeDate(date) {
    const occurrences = occurrencesByDate[date] ?? [];
    const types = new Set(occurrences.map(({ event }) => event.type));
    return {
      dotTones: [...types].map((type) => EVENT_TYPE_STYLES[type].tone),
      summary: occurrences.length > 0 && t('calendar.eventCount', { count: occurrences.length }),
    };
  }

  return (
    <ListScreen
      {...screenProps}
      // Few rows fit below the grid, and each month change renders all that are mounted.
      initialNumToRender={4}
      windowSize={3}
      items={occurrencesByDate[selectedDate] ?? []}
      renderItem={(occurrence) => <OccurrenceRow occurrence={occurrence} />}
      empty={
        <Button
          variant="soft"
          icon={Plus}
          title={t('calendar.emptyDay')}
          onPress={() => navigation.navigate('EventForm', { date: selectedDate })}
        />
      }
    >
      <MonthGrid
        selectedDate={selectedDate}
        today={today}
        describeDate={describeDate}
        onSelectDate={onSelectDate}
      />
      <Section title={format.relativeDate(selectedDate)} />
    </ListScreen>
  );
}
