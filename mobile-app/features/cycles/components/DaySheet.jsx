import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Confirmation, Sheet, Text } from '../../../components/index.js';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useQueueWrite } from '../../../hooks/useQueueWrite.js';
import { useDayText } from '../hooks/useDayText.js';
import { createClearDayWrite, getCycleDraftName } from '../services/index.js';
import { DayForm } from './DayForm.jsx';

export function DaySheet({ log, date, onClose }) {
  const { t } = useTranslation();
  const { drafts } = useAccount();
  const queueWrite = useQueueWrite();
  const { formatSummary, formatAuthor } = useDayText();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const title = useFormat().dayAndMonth(date);
  const day = log.daysByDate.get(date);

  function clearDay() {
    onClose();
    drafts.set(getCycleDraftName(log.ownerId, date), null);
    queueWrite(createClearDayWrite(log.ownerId, date));
  }

  if (isConfirmingClear) {
    return (
      <Sheet title={t('cycle.clearTitle')} onClose={onClose}>
        <Confirmation
          body={t('cycle.clearBody', { date: title })}
          confirmLabel={t('cycle.clearConfirm')}
          keepLabel={t('common.keep')}
          onConfirm={clearDay}
          onKeep={() => setIsConfirmingClear(false)}
        />
      </Sheet>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {day && (
        <Text variant="small" tone="soft">
          {formatAuthor(day)}
        </Text>
      )}
      {log.canLog && <DayForm ownerId={log.ownerId} date={date} day={day} onDone={onClose} />}
      {!log.canLog && day && <Text variant="strong">{formatSummary(day)}</Text>}
      {!log.canLog && Boolean(day?.note) && <Text>{day.note}</Text>}
      {log.isOwn && day && (
        <Button
          small
          variant="danger"
          icon={Trash2}
          title={t('cycle.clear')}
          onPress={() => setIsConfirmingClear(true)}
        />
      )}
    </Sheet>
  );
}
