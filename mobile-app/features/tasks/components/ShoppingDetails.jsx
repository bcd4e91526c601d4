import Clock from 'lucide-react-native/icons/clock';
import Hash from 'lucide-react-native/icons/hash';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, Text } from '../../../components/index.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { CATEGORY_STYLES } from '../../item-categories/index.js';
import { Photo } from '../../photos/index.js';
import { EarnedCoinsCard } from '../../rewards/index.js';

export function ShoppingDetails({ task }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      {task.coins > 0 && <EarnedCoinsCard task={task} />}
      <Card>
        <Text variant="title" selectable>
          {task.item}
        </Text>
        <DetailRow label={t('categories.label')} {...CATEGORY_STYLES[task.category]}>
          {t(`categories.${task.category}`)}
        </DetailRow>
        <DetailRow icon={Hash} label={t('shoppingForm.quantity')}>
          {t('shopping.quantity', { count: task.qty })}
        </DetailRow>
        {task.budget && (
          <DetailRow icon={Wallet} label={t('shopping.budgetLabel')}>
            {t('shopping.budget', { amount: format.money(task.budget, task.currency) })}
          </DetailRow>
        )}
        <DetailRow icon={Clock} label={t('tasks.states.requested')}>
          {t('tasks.askedAt', { time: format.dayAndTime(task.createdAt) })}
        </DetailRow>
      </Card>
      {task.photoId && <Photo photoId={task.photoId} label={t('photo.of', { item: task.item })} />}
    </>
  );
}
