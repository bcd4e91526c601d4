import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/index.js';
import { useDevice } from '../../../context/KissmileContext.jsx';
import { usePermissions } from '../../../hooks/usePermissions.js';
import { useEnableNotifications } from '../../notifications/index.js';

/** Asks for the permission `name` if the system still allows that, and otherwise opens its settings. */
export function PermissionButton({ name, variant }) {
  const { t } = useTranslation();
  const { location, photoPicker, system } = useDevice();
  const { statuses, refreshStatuses } = usePermissions();
  const requests = {
    notifications: useEnableNotifications(),
    location: location.requestAccess,
    camera: photoPicker.requestCameraPermission,
  };

  async function requestPermission() {
    await requests[name]();
    await refreshStatuses();
  }

  if (statuses[name] === 'requestable')
    return (
      <Button small variant={variant} title={t('permissions.allow')} onPress={requestPermission} />
    );
  const openSettings = statuses[name] === 'off' ? system.openLocationSwitch : system.openSettings;
  return (
    <Button small variant={variant} title={t('recording.openSettings')} onPress={openSettings} />
  );
}
