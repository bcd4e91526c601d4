import { getStepRefusal } from '@kissmile/core';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, DoubleTapGuard, Row } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { useMe } from '../../profile/index.js';
import { useTakeStep } from '../hooks/useTakeStep.js';
import { useTrack } from '../hooks/useTrack.js';
import { getRemainingDistanceM } from '../services/nextStop.js';
import { CancelSheet } from './CancelSheet.jsx';
import { CompleteSheet } from './CompleteSheet.jsx';
import { StartSheet } from './StartSheet.jsx';

const FORWARD_ACTIONS = ['accept', 'start', 'arrive', 'complete', 'buy'];

/** A button for each step that the rules allow this person on an open task. */
export function TaskActions({ task }) {
  const { t } = useTranslation();
  const { user } = useMe();
  const takeStep = useTakeStep(task);
  const [sheet, setSheet] = useState(null);
  const [reason, setReason] = useState('');
  const [remainingM, setRemainingM] = useState(0);
  const { points } = useTrack(task);

  const isAllowed = (action) => !getStepRefusal(task, action, user.id);
  const cancelAction = isAllowed('decline') ? 'decline' : 'cancel';
  // `skipAction` ends the task without `nextAction`: Complete before Arrived, Bought before Accept.
  const [nextAction, skipAction] = FORWARD_ACTIONS.filter(isAllowed);

  function requestAction(action) {
    if (action === 'start') return setSheet('start');
    const skipsArrival = action === 'complete' && task.state === 'in_progress';
    const distanceM = skipsArrival ? getRemainingDistanceM(task, points) : 0;
    if (distanceM === 0) return takeStep({ action });
    setRemainingM(distanceM);
    setSheet('complete');
  }

  const getButtonProps = (action) => ({
    title: t(`${task.kind}.${action}`),
    icon: action === 'arrive' ? Flag : undefined,
    onPress: () => requestAction(action),
  });
  const onClose = () => setSheet(null);
  function onStep(step) {
    onClose();
    takeStep(step);
  }

  return (
    <DoubleTapGuard stage={task.state} style={styles.actions}>
      {skipAction && <Button {...getButtonProps(nextAction)} />}
      <Row wraps gap={spacing.sm}>
        <Button
          small={Boolean(skipAction)}
          variant="neutral"
          title={t(`${task.kind}.${cancelAction}.action`)}
          onPress={() => setSheet('cancel')}
          style={styles.minor}
        />
        {skipAction && (
          <Button small variant="soft" {...getButtonProps(skipAction)} style={styles.major} />
        )}
        {nextAction && !skipAction && (
          <Button {...getButtonProps(nextAction)} style={styles.major} />
        )}
      </Row>
      {sheet === 'start' && <StartSheet taskId={task.id} onStep={onStep} onClose={onClose} />}
      {sheet === 'complete' && (
        <CompleteSheet remainingM={remainingM} onStep={onStep} onClose={onClose} />
      )}
      {sheet === 'cancel' && (
        <CancelSheet
          taskKind={task.kind}
          action={cancelAction}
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
