import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Tabs } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { AgendaView } from '../components/AgendaView.jsx';
import { MonthView } from '../components/MonthView.jsx';
import { useEvents } from '../hooks/useEvents.js';

/** The route param `date` is the selected day. */
export function CalendarScreen({ navigation, route }) {
  const { t } = useTranslation();
  const today = useToday();
  const { query, allEvents } = useEvents();
  const [view, setView] = useState('month');
  const chosenDate = view === 'month' ? route.params?.date : null;
  const selectedDate = chosenDate ?? today;
  const selectDate = useCallback((date) => navigation.setParams({ date }), [navigation]);

  const screenProps = {
    title: t('navigation.Calendar'),
    actions: (
      <>
        {selectedDate !== today && (
          <IconButton
            icon={CalendarClock}
            label={t('format.today')}
            onPress={() => selectDate(null)}
          />
        )}
        <IconButton
          icon={CalendarPlus}
          label={t('eventForm.newTitle')}
          onPress={() => navigation.navigate('EventForm', { date: chosenDate })}
        />
      </>
    ),
    toolbar: (
      <Tabs
        labels={{ month: t('calendar.month'), agenda: t('calendar.agenda') }}
        value={view}
        onChange={setView}
      />
    ),
    query,
    events: allEvents,
    today,
  };

  if (view === 'agenda') return <AgendaView {...screenProps} />;
  return <MonthView {...screenProps} selectedDate={selectedDate} onSelectDate={selectDate} />;
}
