import { useTranslation } from 'react-i18next';
import { KissCoin, Row, Text } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';

export function CoinGain({ amount }) {
  const { t } = useTranslation();
  return (
    <Row gap={spacing.xs} role="img" aria-label={t('common.coins', { count: amount })}>
      <Text variant="strong">
        {t(amount < 0 ? 'common.minus' : 'common.plus', { amount: Math.abs(amount) })}
      </Text>
      <KissCoin />
    </Row>
  );
}
