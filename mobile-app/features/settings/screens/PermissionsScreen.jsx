import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  Card,
  IconBubble,
  MediaRow,
  Screen,
  Text,
  TopBar,
} from '../../../components/index.js';
import { useDevice } from '../../../context/KissmileContext.jsx';
import { usePermissions } from '../../../hooks/usePermissions.js';
import { PermissionButton } from '../components/PermissionButton.jsx';

const PERMISSION_ICONS = {
  notifications: Bell,
  location: MapPin,
  camera: Camera,
  alarms: AlarmClock,
};

export function PermissionsScreen() {
  const { t } = useTranslation();
  const { system } = useDevice();
  const { statuses } = usePermissions();

  return (
    <Screen header={<TopBar goesBack title={t('navigation.Permissions')} />}>
      {Object.entries(statuses).map(([name, status]) => (
        <PermissionCard key={name} name={name} status={status}>
          {status !== 'granted' && <PermissionButton name={name} variant="soft" />}
        </PermissionCard>
      ))}
      {/* expo-notifications cannot read this permission, so it has no status. */}
      {system.hasExactAlarmSetting && (
        <PermissionCard name="alarms">
          <Button
            small
            variant="soft"
            title={t('recording.openSettings')}
            onPress={system.openExactAlarmSettings}
          />
        </PermissionCard>
      )}
    </Screen>
  );
}

function PermissionCard({ name, status, children }) {
  const { t } = useTranslation();
  const label = t(`permissions.kinds.${name}.label`);
  const badge = status && (
    <Badge
      tone={status === 'granted' ? 'success' : 'warning'}
      label={t(`permissions.statuses.${status}`)}
    />
  );
  return (
    <Card role="group" aria-label={label}>
      <MediaRow leading={<IconBubble icon={PERMISSION_ICONS[name]} size={36} />} trailing={badge}>
        <Text variant="strong">{label}</Text>
      </MediaRow>
      <Text variant="small" tone="soft">
        {t(`permissions.kinds.${name}.purpose`)}
      </Text>
      {children}
    </Card>
  );
}
