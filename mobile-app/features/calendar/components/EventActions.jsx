import CalendarX from 'lucide-react-native/icons/calendar-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ConfirmSheet, Row } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { useGoBack } from '../../../hooks/useGoBack.js';
import { useQueueWrite } from '../../../hooks/useQueueWrite.js';
import { useMe } from '../../profile/index.js';
import { createEventDeleteWrite, createEventUpdateWrite } from '../services/index.js';

export function EventActions({ occurrence: { event, date } }) {
  const { t } = useTranslation();
  const me = useMe();
  const queueWrite = useQueueWrite();
  const goBack = useGoBack();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const isSeries = event.repeat !== 'none';

  const skipOccurrence = () => queueWrite(createEventUpdateWrite(me, event.id, { skipDate: date }));

  async function deleteEvent() {
    setIsConfirmingDelete(false);
    const write = createEventDeleteWrite(me, event.id);
    if (await queueWrite(write, t('event.deleted'))) goBack();
  }

  return (
    <Row wraps gap={spacing.sm}>
      {isSeries && (
        <Button
          variant="neutral"
          icon={CalendarX}
          title={t('event.skip')}
          disabled={event.skippedDates.includes(date)}
          onPress={skipOccurrence}
          style={styles.button}
        />
      )}
      <Button
        variant="danger"
        icon={Trash2}
        title={t('common.delete')}
        onPress={() => setIsConfirmingDelete(true)}
        style={styles.button}
      />
      {isConfirmingDelete && (
        <ConfirmSheet
          title={t('event.deleteTitle')}
          body={t(isSeries ? 'event.deleteSeriesBody' : 'event.deleteBody', {
            name: me.partnerName,
          })}
          confirmLabel={t(isSeries ? 'event.deleteSeriesConfirm' : 'event.deleteConfirm')}
          keepLabel={t('common.keep')}
          onConfirm={deleteEvent}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
