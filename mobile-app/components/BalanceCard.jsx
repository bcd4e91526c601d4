import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../context/ThemeContext.jsx';
import { KissCoin } from './art/KissCoin.jsx';
import { Card } from './Card.jsx';
import { MediaRow } from './MediaRow.jsx';
import { Text } from './Text.jsx';

export function BalanceCard({ balance, caption, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card accessible tone="warning" onPress={onPress}>
      <MediaRow
        leading={<KissCoin size={48} />}
        trailing={onPress && <ChevronRight size={20} color={colors.soft} />}
      >
        <Text variant="title">{t('common.coins', { count: balance })}</Text>
        <Text variant="small" tone="soft">
          {caption}
        </Text>
      </MediaRow>
    </Card>
  );
}
