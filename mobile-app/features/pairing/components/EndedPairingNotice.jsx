import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../components/index.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useMe } from '../../profile/index.js';

export function EndedPairingNotice() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [latestCouple] = useMe().formerCouples;
  if (!latestCouple) return null;

  const when = format.dayAndTime(latestCouple.exportableUntil);
  return (
    <Notice icon={Unlink} tone="info" text={t('pairing.ended', { when })}>
      <Button
        small
        variant="raised"
        icon={Download}
        title={t('navigation.Export')}
        onPress={() => navigation.navigate('Export')}
      />
    </Notice>
  );
}
