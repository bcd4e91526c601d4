import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useDevice } from '../../../context/KissmileContext.jsx';

/** Mounted once a paired person's screens are ready: turns notifications on, and follows taps. */
export function NotificationLink({ navigation }) {
  const { t } = useTranslation();
  const { notifications, background, snackbar } = useDevice();
  const { inbox, reminders } = useAccount();

  useEffect(() => {
    const channelNames = { partner: t('common.yourPartner'), reminders: t('eventForm.reminders') };
    notifications
      .askPermission(channelNames)
      .then(() => Promise.all([inbox.catchUp(), reminders.syncReminders()]));
    background.registerTasks();
  }, [notifications, background, inbox, reminders, t]);

  useEffect(() => {
    async function follow(tapped) {
      const { key } = navigation.getCurrentRoute();
      const route = await inbox.resolveRoute(tapped);
      // On a slow network the person may have moved on by now.
      if (!navigation.isReady() || navigation.getCurrentRoute().key !== key) return;
      if (route) navigation.navigate(route.name, route.params);
      else navigation.navigate('Activity');
    }
    return notifications.onTap((tapped) =>
      follow(tapped).catch(({ message }) => snackbar.show(message)),
    );
  }, [notifications, snackbar, inbox, navigation]);

  return null;
}
