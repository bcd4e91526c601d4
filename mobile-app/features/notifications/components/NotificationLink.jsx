import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useIsLocked } from '../../../context/AppLockContext.jsx';
import { useDevice } from '../../../context/KissmileContext.jsx';
import { useLocale } from '../../../context/LocaleContext.jsx';
import { useMe } from '../../profile/index.js';
import { useEnableNotifications } from '../hooks/useEnableNotifications.js';
import { useNotificationText } from '../hooks/useNotificationText.js';

/** Mounted once the screens are ready: turns notifications on for a paired user, and follows taps. */
export function NotificationLink({ navigation }) {
  const { notifications, background, snackbar } = useDevice();
  const { api, inbox } = useAccount();
  const isPaired = Boolean(useMe().couple);
  const isLocked = useIsLocked();
  const getNotificationText = useNotificationText();
  const enableNotifications = useEffectEvent(useEnableNotifications());

  // Android's channel names follow the language.
  const { languageTag } = useLocale();
  useEffect(() => {
    if (!isPaired) return;
    enableNotifications();
    background.registerTasks();
  }, [isPaired, languageTag, background]);

  const followTap = useEffectEvent(async (tapped) => {
    // An unpaired user still gets cycle reminders, but has no screen that shows them.
    if (!isPaired)
      return snackbar.show(getNotificationText(await api.get(`/notifications/${tapped.id}`)));

    const { key } = navigation.getCurrentRoute();
    const route = await inbox.resolveRoute(tapped);
    // On a slow network the user may have moved on by now.
    if (!navigation.isReady() || navigation.getCurrentRoute().key !== key) return;
    if (route) navigation.navigate(route.name, route.params);
    else navigation.navigate('Activity');
  });

  useEffect(() => {
    // `onTap` reports a tap that came while the app was locked once it is subscribed again.
    if (isLocked) return;
    return notifications.onTap((tapped) =>
      // A notification that has been withdrawn just opens the app.
      followTap(tapped).catch(({ status, message }) => status !== 404 && snackbar.show(message)),
    );
  }, [isLocked, notifications, snackbar]);

  return null;
}
