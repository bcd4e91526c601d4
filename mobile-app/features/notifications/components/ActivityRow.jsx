import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow, memoizeByValue } from '../../../components/index.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useNotificationText } from '../hooks/useNotificationText.js';
import { getNotificationRoute } from '../services/index.js';
import { NOTIFICATION_STYLES } from './notificationStyles.js';

// Under these titles, a bare time would read as the time of the event.
const REMINDER_KINDS = ['event_reminder', 'cycle_reminder', 'pickup_due'];

export const ActivityRow = memoizeByValue(function ActivityRow({ notification }) {
  const { kind, createdAt, readAt } = notification;
  const { t } = useTranslation();
  const getNotificationText = useNotificationText();
  const format = useFormat();
  const navigation = useNavigation();
  const { icon, tone } = NOTIFICATION_STYLES[kind] ?? { icon: Bell };
  const route = getNotificationRoute(notification);
  const time = format.dayAndTime(createdAt);
  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={getNotificationText(notification)}
      titleLineCount={4}
      subtitle={REMINDER_KINDS.includes(kind) ? t('activity.remindedAt', { time }) : time}
      onPress={route ? () => navigation.navigate(route.name, route.params) : undefined}
    >
      {!readAt && <Badge tone="accent" label={t('activity.new')} />}
    </ListRow>
  );
});
