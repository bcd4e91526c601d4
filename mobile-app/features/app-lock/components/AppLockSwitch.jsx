import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/index.js';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useDevice, usePreference } from '../../../context/KissmileContext.jsx';

export function AppLockSwitch() {
  const { t } = useTranslation();
  const { screenLock, snackbar } = useDevice();
  const { appLock } = useAccount();
  const isEnabled = usePreference('isAppLockEnabled');

  async function changeLock(shouldEnable) {
    if (shouldEnable && !(await screenLock.isSetUp()))
      return snackbar.show(t('appLock.noPasscode'));
    await appLock.setEnabled(shouldEnable).catch(() => snackbar.show(t('sync.notStored')));
  }

  return (
    <SwitchRow
      icon={LockKeyhole}
      label={t('appLock.setting')}
      hint={t('appLock.settingHint')}
      value={isEnabled}
      onChange={changeLock}
    />
  );
}
