import { MINUTE_MS } from '@kissmile/core';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Row } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { useNow } from '../../../hooks/useNow.js';
import { isOverdue } from '../services/overdue.js';

/** Runs a timer, so mount it only for a `task` that `isAwaitingStart`. */
export function OverdueBadge({ task }) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  if (!isOverdue(task, now)) return null;
  return (
    <Row style={styles.row}>
      <Badge icon={ClockAlert} tone="warning" label={t('tasks.overdue')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.xs },
});
