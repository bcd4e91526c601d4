import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Confirmation, IconButton, Row, Sheet, Text } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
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
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const title = useFormat().dayAndMonth(date);

  function clearDay() {
    onClose();
    form.discard();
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

  const footer = (
    <Row gap={spacing.sm}>
      {log.isOwn && log.daysByDate.has(date) && (
        <IconButton
          icon={Trash2}
          label={t('cycle.clear')}
          onPress={() => setIsConfirmingClear(true)}
        />
      )}
      {form.isChanged && (
        <Button variant="neutral" title={t('common.reset')} onPress={form.discard} />
      )}
      <Button title={t('cycle.save')} onPress={form.submit} style={styles.saveButton} />
    </Row>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <DayCaption log={log} date={date} />
      <DayFields form={form} />
    </Sheet>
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

const styles = StyleSheet.create({
  saveButton: { flex: 1 },
});
