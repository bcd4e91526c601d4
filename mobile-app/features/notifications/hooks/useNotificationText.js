import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useMe } from '../../profile/index.js';
import { formatNotification } from '../services/index.js';

/** Returns a function that gives a notification's full text, which is never for the lock screen. */
export function useNotificationText() {
  const { t } = useTranslation();
  const format = useFormat();
  const { user, partnerName: name } = useMe();

  return function getNotificationText({ kind, refId, subject }) {
    if (kind !== 'cycle_reminder') return formatNotification(kind, name, subject);
    const date = format.dayAndMonth(subject);
    return t(refId === user.id ? 'cycle.ownReminder' : 'cycle.partnerReminder', { name, date });
  };
}
