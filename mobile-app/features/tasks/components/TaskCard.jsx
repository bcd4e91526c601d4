import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, IconBubble, MediaRow, Text } from '../../../components/index.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useMe } from '../../profile/index.js';
import { CoinGain } from '../../rewards/index.js';
import { DeliveryBadge } from './DeliveryBadge.jsx';
import { getStatusStyle } from './taskLooks.js';
import { PickupSummary, ShoppingSummary } from './TaskSummaries.jsx';

export const TaskCard = memo(function TaskCard({ task }) {
  const { t } = useTranslation();
  const { user, partnerName: name } = useMe();
  const format = useFormat();
  const navigation = useNavigation();
  const { status, icon, tone } = getStatusStyle(task);

  return (
    <Card onPress={() => navigation.navigate('Task', { id: task.id })}>
      <MediaRow
        leading={<IconBubble icon={icon} tone={tone} />}
        trailing={
          task.coins > 0 ? (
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
      </MediaRow>
      {task.kind === 'pickup' ? <PickupSummary task={task} /> : <ShoppingSummary task={task} />}
      <DeliveryBadge task={task} />
    </Card>
  );
});
