import { BOTTLE_DELAY_MS, MINUTE_MS } from '@kissmile/core';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../../../components/index.js';
import { useNow } from '../../../hooks/useNow.js';
import { useMe, usePartnerClock } from '../../profile/index.js';

/** Says when a bottle sent now lands on the partner's clock, if that differs from this phone's. */
export function BottleLandingNotice() {
  const { t } = useTranslation();
  const { partnerName: name } = useMe();
  const readPartnerClock = usePartnerClock();
  const clock = readPartnerClock(useNow(MINUTE_MS) + BOTTLE_DELAY_MS);
  if (!clock) return null;
  return (
    <Row>
      <Badge
        icon={Clock}
        tone="teal"
        label={t('cardForm.bottleLanding', { time: clock.text, name })}
      />
    </Row>
  );
}
