import { isOpen } from '@kissmile/core';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../../../components/index.js';
import { useIsDelayed } from '../../../hooks/useQueueing.js';
import { useMe } from '../../profile/index.js';

/** How far this phone's last word on a task has got: waiting, on its way, unseen or seen. */
export function DeliveryBadge({ task }) {
  const { t } = useTranslation();
  const { user, partnerName: name } = useMe();
  const isDelayed = useIsDelayed();

  function badgeOf({ hasUnsentStep, hasUnsentPoints, state, requesterId, seenAt }) {
    if (isDelayed && (hasUnsentStep || hasUnsentPoints))
      return { icon: CloudOff, tone: 'warning', label: t('sync.willSend') };
    if (hasUnsentStep) return { icon: Clock, tone: 'neutral', label: t('sync.sending') };
    if (!isOpen({ state }) || requesterId !== user.id) return null;
    if (state !== 'requested')
      return !seenAt && { icon: EyeOff, tone: 'warning', label: t('tasks.editNotSeen', { name }) };
    return seenAt
      ? { icon: CheckCheck, tone: 'success', label: t('tasks.seen', { name }) }
      : { icon: EyeOff, tone: 'neutral', label: t('tasks.notSeen') };
  }

  const badge = badgeOf(task);
  return (
    badge && (
      <Row>
        <Badge {...badge} />
      </Row>
    )
  );
}
