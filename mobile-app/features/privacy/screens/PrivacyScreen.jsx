import Bell from 'lucide-react-native/icons/bell';
import Droplet from 'lucide-react-native/icons/droplet';
import Heart from 'lucide-react-native/icons/heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { PageIntro, Screen, TopBar } from '../../../components/index.js';
import { FactList } from '../components/FactList.jsx';

const FACT_ICONS = {
  account: UserRound,
  shared: Heart,
  location: MapPin,
  cycle: Droplet,
  notifications: Bell,
  server: Server,
  phone: Smartphone,
  deletion: Trash2,
};

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar goesBack title={t('navigation.Privacy')} />}>
      <PageIntro icon={ShieldCheck} title={t('privacy.title')} body={t('privacy.intro')} />
      <FactList icons={FACT_ICONS} getText={(key) => t(`privacy.facts.${key}`)} />
    </Screen>
  );
}
