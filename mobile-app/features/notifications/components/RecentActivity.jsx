import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/index.js';
import { useActivity } from '../hooks/useActivity.js';
import { ActivityRow } from './ActivityRow.jsx';

const SHOWN = 3;

export function RecentActivity() {
  const { t } = useTranslation();
  const { items } = useActivity();
  if (items.length === 0) return null;
  return (
    <Section title={t('activity.recent')}>
      {items.slice(0, SHOWN).map((item) => (
        <ActivityRow key={item.id} notification={item} />
      ))}
    </Section>
  );
}
