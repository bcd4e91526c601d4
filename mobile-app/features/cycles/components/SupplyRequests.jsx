import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Section, Text } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { useMe } from '../../profile/index.js';
import { QuickRequestChip } from '../../tasks/index.js';

const CATEGORY_BY_SUPPLY = {
  pads: 'toiletries',
  tampons: 'toiletries',
  painkillers: 'medicine',
  chocolate: 'snacks',
};

export const SupplyRequests = memo(function SupplyRequests() {
  const { t } = useTranslation();
  const { partnerName: name } = useMe();
  return (
    <Section title={t('cycle.suppliesTitle')}>
      <Text variant="small" tone="soft">
        {t('cycle.suppliesHint', { name })}
      </Text>
      <Row wraps gap={spacing.sm}>
        {Object.entries(CATEGORY_BY_SUPPLY).map(([supply, category]) => (
          <QuickRequestChip key={supply} item={t(`cycle.supplies.${supply}`)} category={category} />
        ))}
      </Row>
    </Section>
  );
});
