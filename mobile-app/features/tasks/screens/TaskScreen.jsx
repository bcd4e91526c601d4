import { getStepRefusal, isOpen } from '@kissmile/core';
import { useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import {
  Button,
  IconButton,
  Notice,
  QueryStatus,
  Screen,
  TopBar,
} from '../../../components/index.js';
import { GUTTER } from '../../../constants/theme.js';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useIsDelayed } from '../../../hooks/useQueueing.js';
import { useWhenSeen } from '../../../hooks/useWhenSeen.js';
import { SayThanksButton } from '../../cards/index.js';
import { NotificationReadMarker } from '../../notifications/index.js';
import { useMe } from '../../profile/index.js';
import { PickupDetails } from '../components/PickupDetails.jsx';
import { ShoppingDetails } from '../components/ShoppingDetails.jsx';
import { TaskActions } from '../components/TaskActions.jsx';
import { TaskHeadline } from '../components/TaskHeadline.jsx';
import { useTask } from '../hooks/useTasks.js';
import { seenWrite } from '../services/index.js';
import { trackQuery } from '../services/routeTrack.js';

const FORM_ROUTES = { pickup: 'PickupForm', shopping: 'ShoppingForm' };

export function TaskScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { user } = useMe();
  const { api, sync } = useAccount();
  const { id } = route.params;
  const { task, query } = useTask(id);
  const { error: trackError } = useQuery({
    ...trackQuery(api, id),
    enabled: Boolean(task?.startedAt),
  });

  function renderFooter() {
    if (isOpen(task)) return <TaskActions task={task} />;
    if (task.requesterId !== user.id) return null;
    if (task.completedAt) return <SayThanksButton task={task} />;
    return (
      <Button
        icon={Repeat}
        title={t('tasks.askAgain')}
        onPress={() => navigation.navigate(FORM_ROUTES[task.kind], { templateId: id })}
      />
    );
  }

  const header = (
    <TopBar goesBack title={t(task ? `${task.kind}.title` : 'tasks.title')}>
      {task && !getStepRefusal(task, 'edit', user.id) && (
        <IconButton
          icon={Pencil}
          label={t('tasks.edit')}
          onPress={() => navigation.navigate(FORM_ROUTES[task.kind], { id })}
        />
      )}
    </TopBar>
  );
  return (
    <Screen gap={GUTTER} header={header} footer={task && renderFooter()} onRefresh={sync}>
      <QueryStatus query={query} relatedError={trackError} />
      {task && <TaskBody task={task} isHelper={task.helperId === user.id} />}
    </Screen>
  );
}

function TaskBody({ task, isHelper }) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const isDelayed = useIsDelayed();
  const isUnpaid = Boolean(task.completedAt) && task.coins === 0;

  useWhenSeen(isHelper && isOpen(task) && !task.seenAt && task.version, () =>
    outbox.add(seenWrite(task)),
  );

  return (
    <>
      <TaskHeadline task={task} isHelper={isHelper} />
      {isUnpaid && isDelayed && (
        <Notice icon={CloudOff} tone="warning" text={t('rewards.pending')} />
      )}
      {task.kind === 'pickup' ? (
        <PickupDetails task={task} isHelper={isHelper} />
      ) : (
        <ShoppingDetails task={task} />
      )}
      <NotificationReadMarker isShown={({ taskId }) => taskId === task.id} />
    </>
  );
}
