import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/index.js';

/** Opens a thank-you card whose message names the finished `task`. */
export function SayThanksButton({ task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const initialBody = t(`cardForm.thanksFor.${task.kind}`, { item: task.item });
  return (
    <Button
      icon={Mail}
      title={t('cards.sayThanks')}
      onPress={() => navigation.navigate('CardForm', { id: task.id, initialBody })}
    />
  );
}
