import { stepRefusal } from '@kissmile/core';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, DoubleTapGuard, Row } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { useMe } from '../../profile/index.js';
import { useTakeStep } from '../hooks/useTakeStep.js';
import { CallOffSheet } from './CallOffSheet.jsx';
import { StartSheet } from './StartSheet.jsx';

/** A button for each step that the rules allow this person on an open task. */
export function RideActions({ task }) {
  const { t } = useTranslation();
  const { user } = useMe();
  const takeStep = useTakeStep(task);
  const [sheet, setSheet] = useState(null);
  const [reason, setReason] = useState('');
  const can = (action) => !stepRefusal(task, action, user.id);
  const callOff = can('decline') ? 'decline' : 'cancel';

  const stepButton = (action) => ({
    title: t(`ride.${action}`),
    onPress: () => takeStep({ action }),
  });
  const onClose = () => setSheet(null);
  function onStep(step) {
    onClose();
    takeStep(step);
  }

  return (
    <DoubleTapGuard stage={task.state} style={styles.actions}>
      {can('arrive') && <Button icon={Flag} {...stepButton('arrive')} />}
      <Row wraps gap={spacing.sm}>
        <Button
          small={can('arrive')}
          variant="neutral"
          title={t(`ride.${callOff}.action`)}
          onPress={() => setSheet('callOff')}
          style={styles.minor}
        />
        {can('accept') && <Button {...stepButton('accept')} style={styles.major} />}
        {can('start') && (
          <Button title={t('ride.start')} onPress={() => setSheet('start')} style={styles.major} />
        )}
        {can('complete') && (
          <Button
            small={can('arrive')}
            variant={can('arrive') ? 'soft' : 'primary'}
            {...stepButton('complete')}
            style={styles.major}
          />
        )}
      </Row>
      {sheet === 'start' && <StartSheet taskId={task.id} onStep={onStep} onClose={onClose} />}
      {sheet === 'callOff' && (
        <CallOffSheet
          action={callOff}
          reason={reason}
          onChangeReason={setReason}
          onStep={onStep}
          onClose={onClose}
        />
      )}
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  minor: { flexGrow: 1 },
  major: { flexGrow: 4 },
});
