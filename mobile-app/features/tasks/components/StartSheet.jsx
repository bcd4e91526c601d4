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
    <Sheet title={t('ride.startTitle')} onClose={onClose}>
      <Text tone="soft">{t('ride.startBody', { name })}</Text>
      <CheckRow
        icon={CloudRain}
        iconTone="info"
        title={t('ride.raining')}
        subtitle={t('ride.rainingHint', { count: RIDE_COINS.rain })}
        checked={isRain}
        onChange={setIsRain}
      />
      {isDrivingAnother && (
        <Notice icon={CircleAlert} tone="warning" text={t('ride.otherRideFirst')} />
      )}
      <Button
        title={t('ride.startConfirm')}
        disabled={isDrivingAnother}
        onPress={() => onStep({ action: 'start', isRain, timeZone })}
      />
    </Sheet>
  );
}
