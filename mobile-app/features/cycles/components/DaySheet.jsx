import { useTranslation } from 'react-i18next';
import { FormSheet, Sheet, Text } from '../../../components/index.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useQueueWrite } from '../../../hooks/useQueueWrite.js';
import { useMe } from '../../profile/index.js';
import { useDayForm } from '../hooks/useDayForm.js';
import { useDayText } from '../hooks/useDayText.js';
import { createClearDayWrite } from '../services/index.js';
import { DayFields } from './DayFields.jsx';

export function EditableDaySheet({ log, date, onClose }) {
  const { t } = useTranslation();
  const queueWrite = useQueueWrite();
  const form = useDayForm(log, date, onClose);
  const title = useFormat().dayAndMonth(date);
  const canClear = log.isOwn && log.daysByDate.has(date);
  const deletion = canClear && {
    label: t('cycle.clear'),
    title: t('cycle.clearTitle'),
    body: t('cycle.clearBody', { date: title }),
    confirmLabel: t('cycle.clearConfirm'),
    onConfirm: () => queueWrite(createClearDayWrite(log.ownerId, date)),
  };

  return (
    <FormSheet
      form={form}
      title={title}
      submitLabel={t('common.saveShort')}
      deletion={deletion}
      onClose={onClose}
    >
      <DayCaption log={log} date={date} />
      <DayFields form={form} />
    </FormSheet>
  );
}

export function ReadOnlyDaySheet({ log, date, onClose }) {
  const { t } = useTranslation();
  const { formatSummary } = useDayText();
  const day = log.daysByDate.get(date);
  return (
    <Sheet title={useFormat().dayAndMonth(date)} onClose={onClose}>
      <DayCaption log={log} date={date} />
      <Text variant="strong">{day ? formatSummary(day) : t('cycle.nothingLogged')}</Text>
      {Boolean(day?.note) && <Text>{day.note}</Text>}
    </Sheet>
  );
}

function DayCaption({ log, date }) {
  const { t } = useTranslation();
  const { partnerName: name } = useMe();
  const { formatAuthor } = useDayText();
  const day = log.daysByDate.get(date);
  const parts = [!log.isOwn && t('cycle.partnerLog', { name }), day && formatAuthor(day)].filter(
    Boolean,
  );
  if (parts.length === 0) return null;
  return (
    <Text variant="small" tone="soft">
      {parts.join(' · ')}
    </Text>
  );
}
