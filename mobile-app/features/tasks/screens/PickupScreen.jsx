import { isOpen, stepRefusal } from '@kissmile/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, Notice, QueryStatus, Row, Screen, TopBar } from '../../../components/index.js';
import { GUTTER, spacing } from '../../../constants/theme.js';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useIsDelayed } from '../../../hooks/useQueueing.js';
import { useWhenSeen } from '../../../hooks/useWhenSeen.js';
import { NudgeButton, useReadNewsOf } from '../../notifications/index.js';
import { useMe } from '../../profile/index.js';
import { RideRewards } from '../../rewards/index.js';
import { RecordingNotice } from '../components/RecordingNotice.jsx';
import { RideActions } from '../components/RideActions.jsx';
import { RideFigures } from '../components/RideFigures.jsx';
import { RideHeadline } from '../components/RideHeadline.jsx';
import { TrackMap } from '../components/TrackMap.jsx';
import { TripCard } from '../components/TripCard.jsx';
import { useTask } from '../hooks/useTasks.js';
import { useTrack } from '../hooks/useTrack.js';
import { seenWrite } from '../services/index.js';

export function PickupScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { user } = useMe();
  const { sync } = useAccount();
  const { id } = route.params;
  const { task, query } = useTask(id);

  const header = (
    <TopBar goesBack title={t('ride.title')}>
      {task && !stepRefusal(task, 'edit', user.id) && (
        <IconButton
          icon={Pencil}
          label={t('ride.edit')}
          onPress={() => navigation.navigate('PickupForm', { id })}
        />
      )}
    </TopBar>
  );
  return (
    <Screen
      gap={GUTTER}
      header={header}
      footer={task && isOpen(task) && <RideActions task={task} />}
      onRefresh={sync}
    >
      <QueryStatus query={query} />
      {task && <Ride task={task} isHelper={task.helperId === user.id} />}
    </Screen>
  );
}

function Ride({ task, isHelper }) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const { points, distanceM } = useTrack(task);
  const isDelayed = useIsDelayed();

  useWhenSeen(isHelper && isOpen(task) && !task.seenAt && task.version, () =>
    outbox.add(seenWrite(task)),
  );
  useReadNewsOf(task.id);

  return (
    <>
      <RideHeadline task={task} isHelper={isHelper} />
      {task.coinBreakdown && <RideRewards task={task} />}
      {task.state === 'completed' && !task.coinBreakdown && isDelayed && (
        <Notice icon={CloudOff} tone="warning" text={t('rewards.pending')} />
      )}
      {isHelper && task.state === 'in_progress' && <RecordingNotice task={task} />}
      <TrackMap task={task} points={points} />
      {task.startedAt && <RideFigures task={task} distanceM={distanceM} />}
      {['accepted', 'in_progress'].includes(task.state) && (
        <Row wraps gap={spacing.sm}>
          <NudgeButton kind="outside" taskId={task.id} style={styles.nudge} />
          <NudgeButton kind="running_late" taskId={task.id} style={styles.nudge} />
        </Row>
      )}
      <TripCard task={task} />
    </>
  );
}

const styles = StyleSheet.create({
  nudge: { flexGrow: 1, minWidth: '48%' },
});
