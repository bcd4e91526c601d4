import { StyleSheet } from 'react-native';
import { Row } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { NudgeButton } from '../../notifications/index.js';
import { MedalCelebration, RideRewards } from '../../rewards/index.js';
import { useTrack } from '../hooks/useTrack.js';
import { HelperDistance } from './HelperDistance.jsx';
import { RecordingNotice } from './RecordingNotice.jsx';
import { RideFigures } from './RideFigures.jsx';
import { TrackMap } from './TrackMap.jsx';
import { TripCard } from './TripCard.jsx';

export function PickupDetails({ task, isHelper }) {
  const { points, lastPointAt, distanceM } = useTrack(task);
  const isActive = ['accepted', 'in_progress'].includes(task.state);
  const isInProgress = task.state === 'in_progress';
  // A driver cannot scroll, so for them the places, the note and the nudges precede the map.
  const isActiveDriver = isHelper && isActive;
  const nudges = isActive && (
    <Row wraps gap={spacing.sm}>
      <NudgeButton kind="outside" taskId={task.id} style={styles.nudge} />
      <NudgeButton kind="running_late" taskId={task.id} style={styles.nudge} />
    </Row>
  );

  return (
    <>
      {task.coinBreakdown && <RideRewards task={task} />}
      {isHelper && isInProgress && <RecordingNotice task={task} />}
      {!isHelper && isInProgress && lastPointAt && (
        <HelperDistance task={task} points={points} lastPointAt={lastPointAt} />
      )}
      {isActiveDriver && (
        <>
          <TripCard task={task} isNavigable />
          {nudges}
        </>
      )}
      <TrackMap task={task} points={points} isCompact={isHelper && isInProgress} />
      {task.startedAt && <RideFigures task={task} distanceM={distanceM} />}
      {!isActiveDriver && (
        <>
          {nudges}
          <TripCard task={task} />
        </>
      )}
      {task.medals.length > 0 && <MedalCelebration />}
    </>
  );
}

const styles = StyleSheet.create({
  nudge: { flexGrow: 1, minWidth: '48%' },
});
