import { getMonthRange, listOccurrences } from '@kissmile/core';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button, ListScreen, MonthGrid, Section } from '../../../components/index.js';
import { useLocale } from '../../../context/LocaleContext.jsx';
import { useScrollerRef } from '../../../context/ScrollerContext.jsx';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { EVENT_TYPE_STYLES } from './eventStyles.js';
import { OccurrenceRow } from './OccurrenceRow.jsx';

// In a shorter window, the grid leaves no room for the selected day's events.
const MIN_WINDOW_HEIGHT = 680;
const DAY_LIST_SCROLL_OFFSET = 140;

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
  const { colors, tones } = useTheme();
  const navigation = useNavigation();
  const listRef = useScrollerRef();
  const isShortWindow = useWindowDimensions().height < MIN_WINDOW_HEIGHT;
  const month = selectedDate.slice(0, 7);
  const occurrencesByDate = useMemo(
    () => groupByLocalDate(listOccurrences(events, { ...getMonthRange(month), timeZone })),
    [events, month, timeZone],
  );

  const selectDate = useCallback(
    (date) => {
      onSelectDate(date);
      if (isShortWindow && occurrencesByDate[date])
        listRef.current.scrollToOffset({ offset: DAY_LIST_SCROLL_OFFSET });
    },
    [onSelectDate, isShortWindow, occurrencesByDate, listRef],
  );

  function describeDate(date) {
    const occurrences = occurrencesByDate[date] ?? [];
    const types = new Set(occurrences.map(({ event }) => event.type));
    const isSelected = date === selectedDate;
    const unselectedTone = date === today ? 'accent' : 'text';
    return {
      isSelected,
      style: [
        date === today && { borderColor: tones.accent.ink },
        isSelected && { backgroundColor: colors.accent, borderColor: colors.accent },
      ],
      textTone: isSelected ? 'onAccent' : unselectedTone,
      dotTones: [...types].map((type) => (isSelected ? 'onAccent' : EVENT_TYPE_STYLES[type].tone)),
      summary: occurrences.length > 0 && t('calendar.eventCount', { count: occurrences.length }),
    };
  }

  return (
    <ListScreen
      {...screenProps}
      // Few rows fit below the grid, and each month change renders all that are mounted.
      initialNumToRender={4}
      windowSize={3}
      // Rows hold no state, so another day's can reuse them.
      keyExtractor={(occurrence, index) => String(index)}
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
        monthDate={selectedDate}
        today={today}
        describeDate={describeDate}
        onChangeMonth={selectDate}
        onPressDate={selectDate}
      />
      <Section title={format.relativeDate(selectedDate)} />
    </ListScreen>
  );
}
