import { useTranslation } from 'react-i18next';
import { Badge, MenuGroup, MenuRow, Section } from '../../../components/index.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useIsDelayed } from '../../../hooks/useQueueing.js';
import { useToday } from '../../../hooks/useToday.js';
import { useDayText } from '../hooks/useDayText.js';

/** The logged days of `monthDate`'s month, latest first. */
export function MonthEntries({ log, monthDate, onOpenDay }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isDelayed = useIsDelayed();
  const { formatSummary, formatAuthor } = useDayText();
  // In another time zone, "Today" would not be the owner's.
  const formatDate = useToday() === log.today ? format.relativeDate : format.dayAndMonth;
  const days = log.days
    .filter(({ date }) => date.startsWith(monthDate.slice(0, 7)))
    .sort((a, b) => (a.date > b.date ? -1 : 1));
  if (days.length === 0) return null;

  const formatStatus = (day) =>
    day.isUnsent && isDelayed ? t('sync.willSend') : formatAuthor(day);
  return (
    <Section title={t('cycle.entries', { month: format.month(monthDate) })}>
      <MenuGroup>
        {days.map((day) => (
          <MenuRow
            key={day.date}
            label={formatSummary(day)}
            hint={`${formatDate(day.date)} · ${formatStatus(day)}`}
            accessory={day.note ? <Badge tone="neutral" label={t('event.note')} /> : undefined}
            onPress={() => onOpenDay(day.date)}
          />
        ))}
      </MenuGroup>
    </Section>
  );
}
