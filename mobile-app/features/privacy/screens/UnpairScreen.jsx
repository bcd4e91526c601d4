import { useMutation } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Unlink from 'lucide-react-native/icons/unlink';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmSheet,
  ErrorNotice,
  PageIntro,
  Screen,
  TopBar,
} from '../../../components/index.js';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useMe } from '../../profile/index.js';
import { ExportFirstButton } from '../components/ExportFirstButton.jsx';
import { FactList } from '../components/FactList.jsx';
import { endPairing } from '../services/index.js';

const FACT_ICONS = { cancelled: Ban, shared: Clock, own: UserRound };

export function UnpairScreen() {
  const { t } = useTranslation();
  const { partnerName: name } = useMe();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      header={<TopBar goesBack title={t('navigation.Unpair')} />}
      footer={
        <Button
          variant="danger"
          title={t('unpair.action', { name })}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <PageIntro icon={Unlink} tone="danger" title={t('unpair.title')} body={t('unpair.intro')} />
      <FactList
        tone="neutral"
        icons={FACT_ICONS}
        getText={(key) => t(`unpair.facts.${key}`, { name })}
      />
      <ExportFirstButton />
      {isConfirming && <UnpairSheet onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}

function UnpairSheet({ onClose }) {
  const { t } = useTranslation();
  const account = useAccount();
  const { couple } = useMe();
  const mutation = useMutation({ mutationFn: () => endPairing(account, couple.id) });
  return (
    <ConfirmSheet
      title={t('unpair.confirmTitle')}
      body={t('unpair.confirmBody')}
      confirmLabel={t('unpair.confirm')}
      keepLabel={t('unpair.keep')}
      isBusy={mutation.isPending}
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    >
      <ErrorNotice error={mutation.error} />
    </ConfirmSheet>
  );
}
