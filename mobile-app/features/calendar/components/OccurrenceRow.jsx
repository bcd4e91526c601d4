import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { ListRow, memoizeByValue } from '../../../components/index.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useIsDelayed } from '../../../hooks/useQueueing.js';
import { useEventText } from '../hooks/useEventText.js';
import { EVENT_TYPE_STYLES } from './eventStyles.js';

export const OccurrenceRow = memoizeByValue(function OccurrenceRow({ occurrence }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isDelayed = useIsDelayed();
  const { formatTitle, formatTime, formatPartnerTime } = useEventText();
  const { event, date, startAt } = occurrence;
  const { icon, tone } = EVENT_TYPE_STYLES[event.type];
  const subtitleParts = [
    formatTime(occurrence),
    !event.allDay && formatPartnerTime(startAt),
    event.isUnsent && isDelayed && t('sync.willSend'),
  ];

  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={formatTitle(occurrence)}
      titleLineCount={2}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Event', { id: event.id, date })}
    >
      {event.repeat !== 'none' && <Repeat size={16} color={colors.outline} />}
    </ListRow>
  );
});
