import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, DoubleTapGuard, Sheet, Text } from '../../../components/index.js';
import { GUTTER } from '../../../constants/theme.js';
import { useQueueWrite } from '../../../hooks/useQueueWrite.js';
import { useMe } from '../../profile/index.js';
import { createRedemptionEndWrite } from '../services/index.js';

export function OwedSheet({ title, offer, onClose }) {
  const { t } = useTranslation();
  const me = useMe();
  const queueWrite = useQueueWrite();
  const bodyKey =
    offer.redeemerId === me.user.id ? 'coupons.refundToSelf' : 'coupons.refundToPartner';

  function endRedemption(action) {
    onClose();
    queueWrite(createRedemptionEndWrite(me, offer.id, action), t(`coupons.ended.${action}`));
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text variant="heading">{`${offer.emoji} ${offer.title}`}</Text>
      <Text tone="soft">{t(bodyKey, { name: me.partnerName, count: offer.price })}</Text>
      <DoubleTapGuard stage={offer.id} style={styles.actions}>
        <Button icon={Check} title={t('coupons.give')} onPress={() => endRedemption('give')} />
        <Button
          variant="neutral"
          title={t('coupons.cancel')}
          onPress={() => endRedemption('cancel')}
        />
      </DoubleTapGuard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: GUTTER },
});
