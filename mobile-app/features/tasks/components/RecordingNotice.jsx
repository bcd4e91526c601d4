import { MAX_RECORDING_MS, millisBetween, SECOND_MS } from '@kissmile/core';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, Notice } from '../../../components/index.js';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useDevice } from '../../../context/KissmileContext.jsx';
import { useNow } from '../../../hooks/useNow.js';
import { useMe } from '../../profile/index.js';
import { useTakeStep } from '../hooks/useTakeStep.js';

/** Tells the driver whether their location is being shared, and how to fix it if not. */
export function RecordingNotice({ task }) {
  const { t } = useTranslation();
  const { appState, system } = useDevice();
  const takeStep = useTakeStep(task);
  const { recorder } = useAccount();
  const { partnerName: name } = useMe();
  const now = useNow(SECOND_MS);
  const access = useStore(recorder.store, (state) =>
    state.access === 'asking' || state.ride?.task.id === task.id ? state.access : 'failed',
  );

  // Android's quick settings switch location on without the app ever leaving the front.
  useEffect(() => {
    if (access === 'off' && appState.isActive()) recorder.resume();
  }, [access, now, appState, recorder]);

  if (millisBetween(task.startedAt, now) > MAX_RECORDING_MS)
    return <Notice icon={MapPinOff} text={t('recording.timedOut')} />;
  if (access === null || access === 'asking') return null;
  if (access === 'precise')
    return <Notice icon={LocateFixed} text={t('recording.precise', { name })} />;

  const openSettings = access === 'off' ? system.openLocationSwitch : system.openSettings;
  const remedy =
    access === 'failed'
      ? { title: t('recording.record'), onPress: () => takeStep({ action: 'record' }) }
      : { title: t('recording.openSettings'), onPress: openSettings };
  return (
    <Notice icon={MapPinOff} tone="warning" text={t(`recording.${access}`)}>
      <Button small variant="raised" {...remedy} />
    </Notice>
  );
}
