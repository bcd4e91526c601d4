import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Card,
  IconBubble,
  KissCoin,
  MediaRow,
  memoizeByValue,
  Row,
  Text,
} from '../../../components/index.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useMe } from '../../profile/index.js';
import { CoinGain } from '../../rewards/index.js';
import { isAwaitingStart } from '../services/overdue.js';
import { DeliveryBadge } from './DeliveryBadge.jsx';
import { OverdueBadge } from './OverdueBadge.jsx';
import { getStatusStyle } from './taskLooks.js';
import { PickupSummary, ShoppingSummary } from './TaskSummaries.jsx';

export const TaskCard = memoizeByValue(function TaskCard({ task }) {
  const { t } = useTranslation();
  const { user, partnerName: name } = useMe();
  const format = useFormat();
  const navigation = useNavigation();
  const { status, icon, tone } = getStatusStyle(task);
  const isHelper = task.helperId === user.id;

  return (
    <Card onPress={() => navigation.navigate('Task', { id: task.id })}>
      <MediaRow
        leading={<IconBubble icon={icon} tone={tone} />}
        trailing={
          task.coins > 0 && isHelper ? (
            <CoinGain amount={task.coins} />
          ) : (
            <Badge tone={tone} label={t(`tasks.states.${status}`)} />
          )
        }
      >
        <Text variant="strong" maxLineCount={2}>
          {t(`${task.kind}.${task.requesterId === user.id ? 'forMe' : 'forPartner'}`, { name })}
        </Text>
        <Text variant="small" tone="soft">
          {format.dayAndTime(task.endedAt ?? task.wantedAt ?? task.createdAt)}
        </Text>
        {isAwaitingStart(task) && <OverdueBadge task={task} />}
      </MediaRow>
      {task.kind === 'pickup' ? <PickupSummary task={task} /> : <ShoppingSummary task={task} />}
      {task.coins > 0 && !isHelper && (
        <Row>
          <KissCoin size={18} />
          <Text variant="small" fills>
            {t('tasks.partnerEarned', { name, coins: t('common.coins', { count: task.coins }) })}
          </Text>
        </Row>
      )}
      <DeliveryBadge task={task} />
    </Card>
  );
});
