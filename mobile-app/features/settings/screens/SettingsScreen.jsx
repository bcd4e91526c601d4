import { canUseProxyMode } from '@kissmile/core';
import AtSign from 'lucide-react-native/icons/at-sign';
import Bell from 'lucide-react-native/icons/bell';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Unlink from 'lucide-react-native/icons/unlink';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow, Screen, TopBar } from '../../../components/index.js';
import { AppLockSwitch } from '../../app-lock/index.js';
import { SignOutEverywhereRow, SignOutRow } from '../../auth/index.js';
import { PartnerViewingSwitch, ProxyModeSwitch } from '../../cycles/index.js';
import { useMe } from '../../profile/index.js';
import { PreferenceRow } from '../components/PreferenceRow.jsx';

// Each is in its own language, so that it can be found whatever the app's language is.
const LANGUAGE_NAMES = { en: 'English', es: 'Español', fr: 'Français', 'zh-Hant': '繁體中文' };

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { user, couple } = useMe();
  const isPaired = Boolean(couple);
  const linkTo = (name) => ({
    label: t(`navigation.${name}`),
    onPress: () => navigation.navigate(name),
  });

  return (
    <Screen
      hasFloatingBar={isPaired}
      header={<TopBar goesBack={!isPaired} title={t('navigation.Settings')} />}
    >
      <MenuGroup title={t('settings.account')}>
        <MenuRow icon={UserRound} hint={user.nickname} {...linkTo('Profile')} />
        <MenuRow icon={AtSign} hint={user.authId} {...linkTo('ChangeAddress')} />
        <MenuRow icon={Bell} {...linkTo('NotificationSettings')} />
        <MenuRow icon={MapPin} {...linkTo('SavedPlaces')} />
      </MenuGroup>
      {isPaired && (
        <MenuGroup title={t('settings.cycleLog')}>
          {canUseProxyMode(user) && <ProxyModeSwitch />}
          <PartnerViewingSwitch />
        </MenuGroup>
      )}
      <MenuGroup title={t('settings.phone')}>
        <PreferenceRow
          name="colorScheme"
          icon={SunMoon}
          label={t('settings.appearance')}
          optionLabels={{
            system: t('settings.followPhone'),
            light: t('settings.light'),
            dark: t('settings.dark'),
          }}
        />
        <PreferenceRow
          name="language"
          icon={Languages}
          label={t('settings.language')}
          optionLabels={{ system: t('settings.followPhone'), ...LANGUAGE_NAMES }}
        />
        <AppLockSwitch />
        <MenuRow icon={KeyRound} {...linkTo('Permissions')} />
      </MenuGroup>
      <MenuGroup title={t('settings.data')}>
        <MenuRow icon={ShieldCheck} hint={t('settings.privacyHint')} {...linkTo('Privacy')} />
        <MenuRow icon={Download} {...linkTo('Export')} />
      </MenuGroup>
      <MenuGroup>
        <SignOutRow />
        <SignOutEverywhereRow />
      </MenuGroup>
      <MenuGroup>
        {isPaired && <MenuRow icon={Unlink} tone="danger" {...linkTo('Unpair')} />}
        <MenuRow icon={Trash2} tone="danger" {...linkTo('DeleteAccount')} />
      </MenuGroup>
    </Screen>
  );
}
