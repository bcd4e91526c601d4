import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useDevice } from '../../../context/KissmileContext.jsx';

/** Returns a function that asks for the permission, then delivers and schedules what waited for it. */
export function useEnableNotifications() {
  const { t } = useTranslation();
  const { notifications } = useDevice();
  const { inbox, reminders } = useAccount();

  return async function enableNotifications() {
    const channelNames = { partner: t('common.yourPartner'), reminders: t('eventForm.reminders') };
    await notifications.askPermission(channelNames);
    inbox.catchUp();
    reminders.syncReminders();
  };
}
