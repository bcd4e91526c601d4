import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconBubble, Row, Text } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { CATEGORY_STYLES } from '../../item-categories/index.js';

export const CategoryHeader = memo(function CategoryHeader({ category, openCount }) {
  const { t } = useTranslation();
  return (
    <Row wraps gap={spacing.sm} style={styles.header}>
      <IconBubble size={32} {...CATEGORY_STYLES[category]} />
      <Text variant="strong" role="heading">
        {t(`categories.${category}`)}
      </Text>
      <Text variant="small" tone="soft">
        {t('format.number', { figure: openCount })}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  header: { paddingTop: 10, paddingBottom: spacing.sm },
});
