import { StyleSheet } from 'react-native';
import { Row } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { NudgeButton } from '../../notifications/index.js';
import { MedalCelebration, RideRewards } from '../../rewards/index.js';
import { useTrack } from '../hooks/useTrack.js';
import { HelperDistance } from './HelperDistance.jsx';
import { OpenInMapsButtons } from './OpenInMapsButtons.jsx';
import { RecordingNotice } from './RecordingNotice.jsx';
import { RideFigures } from './RideFigures.jsx';
import { TrackMap } from './TrackMap.jsx';
import { TripCard } from './TripCard.jsx';

export function PickupDetails({ task, isHelper }) {
  const { points, lastPointAt, distanceM } = useTrack(task);
  const isActive = ['accepted', 'in_progress'].includes(task.state);
  return (
    <>
      {task.coinBreakdown && <RideRewards task={task} />}
      {isHelper && task.state === 'in_progress' && <RecordingNotice task={task} />}
      {!isHelper && task.state === 'in_progress' && lastPointAt && (
        <HelperDistance task={task} points={points} lastPointAt={lastPointAt} />
      )}
      <TrackMap task={task} points={points} />
      {task.startedAt && <RideFigures task={task} distanceM={distanceM} />}
      {isActive && isHelper && <OpenInMapsButtons task={task} />}
      {isActive && (
        <Row wraps gap={spacing.sm}>
          <NudgeButton kind="outside" taskId={task.id} style={styles.nudge} />
          <NudgeButton kind="running_late" taskId={task.id} style={styles.nudge} />
        </Row>
      )}
      <TripCard task={task} />
      {task.medals.length > 0 && <MedalCelebration />}
    </>
  );
}

const styles = StyleSheet.create({
  nudge: { flexGrow: 1, minWidth: '48%' },
});
