import { useTranslation } from 'react-i18next';
import { useDevice } from '../context/KissmileContext.jsx';
import { Button } from './Button.jsx';
import { Notice } from './Notice.jsx';

/** Explains a denied permission in `text`, above a button that opens the app's system settings. */
export function PermissionNotice({ icon, text }) {
  const { t } = useTranslation();
  const { system } = useDevice();
  return (
    <Notice icon={icon} tone="warning" text={text}>
      <Button
        small
        variant="raised"
        title={t('recording.openSettings')}
        onPress={system.openSettings}
      />
    </Notice>
  );
}
