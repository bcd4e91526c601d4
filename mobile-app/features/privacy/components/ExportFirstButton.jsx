import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/index.js';

export function ExportFirstButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="neutral"
      icon={Download}
      title={t('export.first')}
      onPress={() => navigation.navigate('Export')}
    />
  );
}
