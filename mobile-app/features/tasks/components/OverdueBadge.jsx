import { MINUTE_MS } from '@kissmile/core';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../../../components/index.js';
import { useNow } from '../../../hooks/useNow.js';
import { isOverdue } from '../services/overdue.js';

/** Runs a timer, so mount it only for a `task` that `isAwaitingStart`. */
export function OverdueBadge({ task }) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  if (!isOverdue(task, now)) return null;
  return (
    <Row>
      <Badge icon={ClockAlert} tone="warning" label={t('tasks.overdue')} />
    </Row>
  );
}
