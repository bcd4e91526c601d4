import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { ListRow, Sheet } from '../../components/index.js';
import { useNudge } from '../../features/notifications/index.js';
import { useMe } from '../../features/profile/index.js';

export function AddSheet({ onClose }) {
  const { t } = useTranslation();
  const { partnerName: name } = useMe();
  const navigation = useNavigation();
  const nudge = useNudge('thinking_of_you');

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
        icon={Heart}
        title={nudge.label}
        subtitle={t('nudges.hint', { name })}
        onPress={closeThen(nudge.send)}
      />
    </Sheet>
  );
}
