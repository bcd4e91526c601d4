import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useTranslation } from 'react-i18next';
import { SetupStep } from '../../../components/index.js';
import { SignOutButton } from '../../auth/index.js';
import { InviteCard } from '../components/InviteCard.jsx';
import { JoinForm } from '../components/JoinForm.jsx';

export function PairingScreen() {
  const { t } = useTranslation();
  return (
    <SetupStep step={2} icon={HeartHandshake} title={t('pairing.title')} intro={t('pairing.intro')}>
      <InviteCard />
      <JoinForm />
      <SignOutButton />
    </SetupStep>
  );
}
