import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/index.js';
import { useDevice } from '../../../context/KissmileContext.jsx';

/** `end` is 'pickup' or 'destination'. */
export function OpenInMapsButton({ task, end }) {
  const { t } = useTranslation();
  const { system, snackbar } = useDevice();
  const title = t(`pickupForm.${end}.label`);
  const place = { ...task[end], label: task[end].label || title };
  return (
    <IconButton
      icon={Navigation}
      label={t('format.labelled', { label: t('pickup.openInMaps'), value: title })}
      onPress={() => system.openInMaps(place).catch(() => snackbar.show(t('pickup.noMapsApp')))}
    />
  );
}
