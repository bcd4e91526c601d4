import { getItemKey, isOpen } from '@kissmile/core';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/index.js';
import { useQueueWrite } from '../../../hooks/useQueueWrite.js';
import { useMe } from '../../profile/index.js';
import { useOpenTasks } from '../hooks/useTasks.js';
import { createRequestWrite } from '../services/index.js';

/** Requests one `item` in one tap. While that request is open, a tap shows it instead. */
export function QuickRequestChip({ item, category }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const queueWrite = useQueueWrite();
  const openRequest = useOpenTasks().tasks.find(
    (task) =>
      task.kind === 'shopping' &&
      isOpen(task) &&
      task.requesterId === me.user.id &&
      getItemKey(task.item) === getItemKey(item),
  );

  function sendRequest() {
    const write = createRequestWrite(
      me,
      { kind: 'shopping', category, item, qty: 1 },
      { text: item },
    );
    queueWrite(write, t('shopping.askedFor', { item, name: me.partnerName }));
  }

  return (
    <Chip
      label={item}
      aria-label={t(openRequest ? 'shopping.showRequestFor' : 'shopping.askFor', { item })}
      icon={openRequest ? Check : ShoppingBag}
      tone={openRequest ? 'success' : 'accent'}
      onPress={
        openRequest ? () => navigation.navigate('Task', { id: openRequest.id }) : sendRequest
      }
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, minWidth: '40%' },
});
