import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, IconBubble, Row, Text } from '../../../components/index.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useMe } from '../../profile/index.js';
import { CoinGain } from '../../rewards/index.js';
import { DeliveryBadge } from './DeliveryBadge.jsx';
import { lookOf } from './taskLooks.js';
import { TripEnds } from './TripEnds.jsx';
import { TripLine } from './TripLine.jsx';

export const TaskCard = memo(function TaskCard({ task }) {
  const { t } = useTranslation();
  const { user, partnerName: name } = useMe();
  const format = useFormat();
  const navigation = useNavigation();
  const { status, icon, tone } = lookOf(task);

  return (
    <Card onPress={() => navigation.navigate('Pickup', { id: task.id })}>
      <Row>
        <IconBubble icon={icon} tone={tone} />
        <View style={styles.titles}>
          <Text variant="strong" numberOfLines={2}>
            {task.requesterId === user.id ? t('tasks.forMe') : t('tasks.forPartner', { name })}
          </Text>
          <Text variant="small" tone="soft">
            {format.dayAndTime(task.endedAt ?? task.wantedAt)}
          </Text>
        </View>
        {task.coins > 0 ? (
          <CoinGain amount={task.coins} />
        ) : (
          <Badge tone={tone} label={t(`tasks.states.${status}`)} />
        )}
      </Row>
      <View style={styles.trip}>
        <TripEnds task={task} variant="small" numberOfLines={1} />
        {task.coins > 0 && (
          <TripLine icon={Route} label={t('ride.distance')} variant="small">
            {task.noRoute ? t('tasks.noRoute') : format.distance(task.distanceM)} ·{' '}
            {format.duration(task.durationS)}
          </TripLine>
        )}
      </View>
      <DeliveryBadge task={task} />
    </Card>
  );
});

const styles = StyleSheet.create({
  titles: { flex: 1 },
  trip: { gap: 6 },
});
