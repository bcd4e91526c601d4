import Route from 'lucide-react-native/icons/route';
import Wallet from 'lucide-react-native/icons/wallet';
import { isOpen } from '@kissmile/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DetailRow, MediaRow } from '../../../components/index.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { CATEGORY_STYLES } from '../../item-categories/index.js';
import { PhotoThumbnail } from '../../photos/index.js';
import { TripEnds } from './TripEnds.jsx';

export function PickupSummary({ task }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={styles.lines}>
      <TripEnds task={task} variant="small" maxLineCount={1} />
      {task.coins > 0 && (
        <DetailRow icon={Route} label={t('pickup.distance')} variant="small">
          {task.noRoute ? t('tasks.noRoute') : format.distance(task.distanceM)} ·{' '}
          {format.duration(task.durationS)}
        </DetailRow>
      )}
    </View>
  );
}

export function ShoppingSummary({ task }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <MediaRow
      textGap={styles.lines.gap}
      // Open tasks only: scrolling the history would otherwise download every photo.
      trailing={task.photoId && isOpen(task) && <PhotoThumbnail photoId={task.photoId} size={48} />}
    >
      <DetailRow
        label={t(`categories.${task.category}`)}
        variant="small"
        maxLineCount={2}
        {...CATEGORY_STYLES[task.category]}
      >
        {t('shopping.itemWithQuantity', { item: task.item, count: task.qty })}
      </DetailRow>
      {task.budget && (
        <DetailRow icon={Wallet} label={t('shopping.budgetLabel')} variant="small">
          {t('shopping.budget', { amount: format.money(task.budget, task.currency) })}
        </DetailRow>
      )}
    </MediaRow>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 6 },
});
