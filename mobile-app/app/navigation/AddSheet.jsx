import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CarFront from 'lucide-react-native/icons/car-front';
import Heart from 'lucide-react-native/icons/heart';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { ListRow, Sheet } from '../../components/index.js';
import { SHEET_CLOSING_MS } from '../../constants/theme.js';
import { useNudge } from '../../features/notifications/index.js';
import { useMe } from '../../features/profile/index.js';

export function AddSheet({ onClose }) {
  const { t } = useTranslation();
  const { partnerName: name } = useMe();
  const navigation = useNavigation();
  const nudge = useNudge('thinking_of_you');

  const openWishComposer = () => navigation.navigate('WishList', { shouldFocusInput: true });

  function openCouponForm() {
    // iOS cannot present the form's modal while it is still dismissing this one.
    const params = { tab: 'fromMe', newOffer: {} };
    setTimeout(() => navigation.navigate('Coupons', params), SHEET_CLOSING_MS);
  }

  const closeThen = (action) => () => {
    onClose();
    action();
  };

  return (
    <Sheet title={t('navigation.addTitle')} onClose={onClose}>
      <ListRow
        icon={CarFront}
        iconTone="info"
        title={t('tasks.ask')}
        subtitle={t('tasks.askHint', { name })}
        onPress={closeThen(() => navigation.navigate('PickupForm'))}
      />
      <ListRow
        icon={ShoppingBag}
        iconTone="success"
        title={t('shopping.ask')}
        subtitle={t('shopping.askHint')}
        onPress={closeThen(() => navigation.navigate('ShoppingForm'))}
      />
      <ListRow
        icon={ListChecks}
        iconTone="warning"
        title={t('wishList.addEntry')}
        subtitle={t('wishList.addEntryHint')}
        onPress={closeThen(openWishComposer)}
      />
      <ListRow
        icon={Mail}
        iconTone="teal"
        title={t('cardForm.addEntry')}
        subtitle={t('cardForm.addEntryHint')}
        onPress={closeThen(() => navigation.navigate('CardForm'))}
      />
      <ListRow
        icon={CalendarPlus}
        iconTone="violet"
        title={t('calendar.addEntry')}
        subtitle={t('calendar.addEntryHint')}
        onPress={closeThen(() => navigation.navigate('EventForm'))}
      />
      <ListRow
        icon={Ticket}
        iconTone="orange"
        title={t('coupons.addEntry')}
        subtitle={t('coupons.addEntryHint')}
        onPress={closeThen(openCouponForm)}
      />
      <ListRow
        icon={Heart}
        title={nudge.label}
        subtitle={t('nudges.hint', { name })}
        onPress={closeThen(nudge.send)}
      />
    </Sheet>
  );
}
