import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow } from '../../../components/index.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useMe } from '../../profile/index.js';
import { newsText } from '../services/index.js';
import { NEWS_LOOKS } from './newsLooks.js';

export function ActivityRow({ notification: { kind, taskId, createdAt, readAt } }) {
  const { t } = useTranslation();
  const { partnerName } = useMe();
  const format = useFormat();
  const navigation = useNavigation();
  const { icon, tone } = NEWS_LOOKS[kind] ?? { icon: Bell };
  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={newsText(kind, partnerName)}
      subtitle={format.dayAndTime(createdAt)}
      onPress={taskId ? () => navigation.navigate('Pickup', { id: taskId }) : undefined}
    >
      {!readAt && <Badge tone="accent" label={t('activity.new')} />}
    </ListRow>
  );
}
