import { useTranslation } from 'react-i18next';
import { Button, DoubleTapGuard, Sheet, Text } from '../../../components/index.js';
import { useQueueWrite } from '../../../hooks/useQueueWrite.js';
import { useMe } from '../../profile/index.js';
import { useRedemptions } from '../hooks/useCoupons.js';
import { createRedeemWrite } from '../services/index.js';

export function RedeemSheet({ offer, onClose }) {
  const { t } = useTranslation();
  const me = useMe();
  const queueWrite = useQueueWrite();
  const remaining = useRedemptions().balance - offer.price;
  const name = me.partnerName;

  function redeemCoupon() {
    onClose();
    queueWrite(createRedeemWrite(me, offer));
  }

  return (
    <Sheet title={t('coupons.redeemTitle')} onClose={onClose}>
      <Text variant="heading">{`${offer.emoji} ${offer.title}`}</Text>
      <Text tone="soft">
        {remaining >= 0
          ? t('coupons.redeemBody', { name, count: remaining })
          : t('coupons.earnMore', { name, count: -remaining })}
      </Text>
      {/* A tap that was meant for the old price must not accept a new one. */}
      <DoubleTapGuard stage={offer.price}>
        <Button
          title={t('coupons.redeem', { count: offer.price })}
          disabled={remaining < 0}
          onPress={redeemCoupon}
        />
      </DoubleTapGuard>
    </Sheet>
  );
}
