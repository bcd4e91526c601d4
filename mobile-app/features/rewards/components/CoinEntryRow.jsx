import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Ticket from 'lucide-react-native/icons/ticket';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { ListRow, memoizeByValue } from '../../../components/index.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { CoinGain } from './CoinGain.jsx';

const REASON_STYLES = {
  pickup: { icon: CarFront, iconTone: 'info' },
  shopping: { icon: ShoppingBag, iconTone: 'success' },
  medal: { icon: Trophy, iconTone: 'warning' },
  coupon: { icon: Ticket, iconTone: 'violet' },
  refund: { icon: Ticket, iconTone: 'neutral' },
};

export const CoinEntryRow = memoizeByValue(function CoinEntryRow({ entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { reason, refId, task, couponTitle } = entry;

  function getTitle() {
    if (reason === 'medal')
      return t('achievements.entries.medal', { name: t(`rewards.medals.${refId}`) });
    if (couponTitle) return t(`achievements.entries.${reason}`, { title: couponTitle });
    if (!task) return t(`achievements.reasons.${reason}`);
    if (task.kind === 'shopping') return t('achievements.entries.shopping', { item: task.item });
    return t('achievements.entries.pickup', { from: format.place(task.pickup) });
  }

  return (
    <ListRow
      title={getTitle()}
      titleLineCount={3}
      subtitle={format.dayAndTime(entry.at)}
      onPress={task ? () => navigation.navigate('Task', { id: refId }) : undefined}
      {...REASON_STYLES[reason]}
    >
      <CoinGain amount={entry.amount} />
    </ListRow>
  );
});
