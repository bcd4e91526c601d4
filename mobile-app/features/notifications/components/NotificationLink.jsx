import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useDevice } from '../../../context/KissmileContext.jsx';

/** Mounted once a paired person's screens are ready: turns notifications on, and follows taps. */
export function NotificationLink({ navigation }) {
  const { t } = useTranslation();
  const { notifications, background } = useDevice();
  const { inbox } = useAccount();

  useEffect(() => {
    notifications.enable(t('common.yourPartner'));
    background.schedule();
  }, [notifications, background, t]);

  useEffect(
    () =>
      notifications.onTap(async (tapped) => {
        const id = await inbox.taskIdOf(tapped);
        if (!navigation.isReady()) return;
        if (id) navigation.navigate('Pickup', { id });
        else navigation.navigate('Activity');
      }),
    [notifications, inbox, navigation],
  );

  return null;
}
