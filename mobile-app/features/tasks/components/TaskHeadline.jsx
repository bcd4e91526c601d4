import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Celebration, IconBubble, MediaRow, Text } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { useDevice } from '../../../context/KissmileContext.jsx';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { useMe } from '../../profile/index.js';
import { isAwaitingStart } from '../services/overdue.js';
import { DeliveryBadge } from './DeliveryBadge.jsx';
import { OverdueBadge } from './OverdueBadge.jsx';
import { getStatusStyle } from './taskLooks.js';

export function TaskHeadline({ task, isHelper }) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { partnerName: name } = useMe();
  const { status, icon, tone } = getStatusStyle(task);
  const headline = t(`${task.kind}.${isHelper ? 'helper' : 'requester'}.${status}`, { name });
  useAnnouncement(headline);
  // Only coins that arrive while the screen is open are celebrated, not those in the history.
  const [wasPaid] = useState(task.coins > 0);
  const celebrates = task.coins > 0 && !wasPaid;

  useEffect(() => {
    if (celebrates) haptics.success();
  }, [celebrates, haptics]);

  return (
    <MediaRow
      style={styles.headline}
      textGap={spacing.xs}
      leading={celebrates ? <Celebration /> : <IconBubble icon={icon} tone={tone} />}
    >
      <Text variant="heading" role="heading">
        {headline}
      </Text>
      {task.cancelReason !== '' && <Text tone="soft">{task.cancelReason}</Text>}
      {isAwaitingStart(task) && <OverdueBadge task={task} />}
      <DeliveryBadge task={task} />
    </MediaRow>
  );
}

const styles = StyleSheet.create({
  // Tall enough for the badge, so that its coming and going moves nothing below.
  headline: { minHeight: 52, zIndex: 1 },
});
