import { isUnderway, RIDE_COINS } from '@kissmile/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CheckRow, Notice, Sheet, Text } from '../../../components/index.js';
import { useLocale } from '../../../context/LocaleContext.jsx';
import { useMe } from '../../profile/index.js';
import { useOpenTasks } from '../hooks/useTasks.js';

export function StartSheet({ taskId, onStep, onClose }) {
  const { t } = useTranslation();
  const { user, partnerName: name } = useMe();
  const { timeZone } = useLocale();
  const [isRain, setIsRain] = useState(false);
  const isDrivingAnother = useOpenTasks().tasks.some(
    (task) => task.id !== taskId && task.helperId === user.id && isUnderway(task),
  );

  return (
    <Sheet title={t('pickup.startTitle')} onClose={onClose}>
      <Text tone="soft">{t('pickup.startBody', { name })}</Text>
      <CheckRow
        icon={CloudRain}
        iconTone="info"
        title={t('pickup.raining')}
        subtitle={t('pickup.rainingHint', { count: RIDE_COINS.rain })}
        checked={isRain}
        onChange={setIsRain}
      />
      {isDrivingAnother && (
        <Notice icon={CircleAlert} tone="warning" text={t('pickup.otherRideFirst')} />
      )}
      <Button
        title={t('pickup.startConfirm')}
        disabled={isDrivingAnother}
        onPress={() => onStep({ action: 'start', isRain, timeZone })}
      />
    </Sheet>
  );
}
