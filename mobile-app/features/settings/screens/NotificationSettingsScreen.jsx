import { getNotificationSwitches } from '@kissmile/core';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CarFront from 'lucide-react-native/icons/car-front';
import Droplet from 'lucide-react-native/icons/droplet';
import Heart from 'lucide-react-native/icons/heart';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { MenuGroup, Notice, Screen, SwitchRow, Text, TopBar } from '../../../components/index.js';
import { usePermissions } from '../../../hooks/usePermissions.js';
import { useQueueWrite } from '../../../hooks/useQueueWrite.js';
import { useMe } from '../../profile/index.js';
import { profileWrite } from '../../profile/services/index.js';
import { PermissionButton } from '../components/PermissionButton.jsx';

const SWITCH_ICONS = {
  pickups: CarFront,
  shopping: ShoppingBag,
  wishList: ListChecks,
  cards: Mail,
  coupons: Ticket,
  nudges: Heart,
  calendar: CalendarDays,
  eventReminders: Bell,
  cycleReminders: Droplet,
};

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { user } = useMe();
  const { notifications: permission = 'granted' } = usePermissions().statuses;
  const queueWrite = useQueueWrite();

  return (
    <Screen header={<TopBar goesBack title={t('navigation.NotificationSettings')} />}>
      {permission !== 'granted' && (
        <Notice icon={BellOff} tone="warning" text={t('notificationSettings.blocked')}>
          <PermissionButton name="notifications" variant="raised" />
        </Notice>
      )}
      <MenuGroup>
        {Object.entries(getNotificationSwitches(user)).map(([name, isOn]) => (
          <SwitchRow
            key={name}
            icon={SWITCH_ICONS[name]}
            label={t(`notificationSettings.switches.${name}.label`)}
            hint={t(`notificationSettings.switches.${name}.hint`)}
            value={isOn}
            onChange={(value) =>
              queueWrite(profileWrite({ notificationSwitches: { [name]: value } }))
            }
          />
        ))}
      </MenuGroup>
      <Text variant="small" tone="soft" centred>
        {t('notificationSettings.footnote')}
      </Text>
    </Screen>
  );
}
