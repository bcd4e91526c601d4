import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { IconButton, SetupStep } from '../../../components/index.js';
import { EndedPairingNotice } from '../components/EndedPairingNotice.jsx';
import { InviteCard } from '../components/InviteCard.jsx';
import { JoinForm } from '../components/JoinForm.jsx';

export function PairingScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <SetupStep
      step={2}
      icon={HeartHandshake}
      title={t('pairing.title')}
      intro={t('pairing.intro')}
      action={
        <IconButton
          icon={Settings}
          label={t('navigation.Settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <EndedPairingNotice />
      <InviteCard />
      <JoinForm />
    </SetupStep>
  );
}
