import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { CountBadge, IconButton } from '../../../components/index.js';
import { useActivity } from '../hooks/useActivity.js';

export function ActivityBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useActivity().unread.length;
  return (
    <IconButton
      icon={Bell}
      label={t('activity.bell', { count })}
      onPress={() => navigation.navigate('Activity')}
    >
      <CountBadge count={count} />
    </IconButton>
  );
}
