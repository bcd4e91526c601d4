import { MINUTE_MS } from '@kissmile/core';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/index.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useNow } from '../../../hooks/useNow.js';
import { useIsDelayed } from '../../../hooks/useQueueing.js';

/** The delivery state of a card, for its sender: queued, counting down, delivered or opened. */
export function SentStatusBadge({ card }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const isDelayed = useIsDelayed();

  if (card.isUnsent && isDelayed)
    return <Badge icon={CloudOff} tone="warning" label={t('sync.willSend')} />;
  if (card.isUnsent) return <Badge icon={Clock} tone="neutral" label={t('sync.sending')} />;
  if (card.readAt) return <Badge icon={CheckCheck} tone="success" label={t('cards.opened')} />;
  if (card.kind === 'bottle' && Date.parse(card.deliverAt) > now) {
    // `now` can be up to a minute older than the card.
    const duration = format.timeUntil(card.deliverAt, Math.max(now, Date.parse(card.sentAt)));
    return <Badge icon={Clock} tone="teal" label={t('cards.arrivesIn', { duration })} />;
  }
  return <Badge icon={Check} tone="neutral" label={t('cards.delivered')} />;
}
