import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext.jsx';
import { KissCoin } from './art/KissCoin.jsx';
import { Card } from './Card.jsx';
import { Text } from './Text.jsx';

export function BalanceCard({ balance, caption, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card accessible tone="warning" onPress={onPress} style={styles.card}>
      <KissCoin size={48} />
      <View style={styles.text}>
        <Text variant="title">{t('common.coins', { count: balance })}</Text>
        <Text variant="small" tone="soft">
          {caption}
        </Text>
      </View>
      {onPress && <ChevronRight size={20} color={colors.soft} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
