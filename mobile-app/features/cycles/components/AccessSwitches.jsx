import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/index.js';
import { useQueueWrite } from '../../../hooks/useQueueWrite.js';
import { useMe } from '../../profile/index.js';
import { profileWrite } from '../../profile/services/index.js';
import { useViewingState } from '../hooks/useViewingState.js';
import { createViewingWrite } from '../services/index.js';

export function PartnerViewingSwitch() {
  const { t } = useTranslation();
  const me = useMe();
  const queueWrite = useQueueWrite();
  const viewingState = useViewingState();
  const name = me.partnerName;
  return (
    <SwitchRow
      icon={me.user.partnerCanViewCycle ? Eye : EyeOff}
      label={t('cycle.viewingSwitch', { name })}
      hint={t(`cycle.viewingHints.${viewingState}`, { name })}
      value={me.user.partnerCanViewCycle}
      onChange={(isOn) => queueWrite(createViewingWrite(me, isOn))}
    />
  );
}

export function ProxyModeSwitch() {
  const { t } = useTranslation();
  const { user, partner, couple, partnerName: name } = useMe();
  const queueWrite = useQueueWrite();
  return (
    <SwitchRow
      icon={HandHeart}
      label={t('cycle.proxySwitch')}
      hint={t(partner.partnerCanViewCycle ? 'cycle.proxyHint' : 'cycle.proxyBlockedHint', { name })}
      value={user.proxyMode}
      onChange={(proxyMode) => queueWrite({ ...profileWrite({ proxyMode }), coupleId: couple.id })}
    />
  );
}
