import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListScreen } from '../../../components/index.js';
import { useWhenSeen } from '../../../hooks/useWhenSeen.js';
import { useMe } from '../../profile/index.js';
import { ActivityRow } from '../components/ActivityRow.jsx';
import { useActivity } from '../hooks/useActivity.js';

export function ActivityScreen({ navigation }) {
  const { t } = useTranslation();
  const { partnerName: name } = useMe();
  const { query, items, unread, markRead } = useActivity();
  // What is read by opening this screen keeps its "New" mark for the length of the visit.
  const [newIds, setNewIds] = useState([]);

  useWhenSeen(unread[0]?.id, () => {
    setNewIds([...newIds, ...unread.map(({ id }) => id)]);
    markRead(unread);
  });
  useEffect(() => navigation.addListener('blur', () => setNewIds([])), [navigation]);

  return (
    <ListScreen
      title={t('navigation.Activity')}
      query={query}
      items={items.map((item) => (newIds.includes(item.id) ? { ...item, readAt: null } : item))}
      renderItem={(item) => <ActivityRow notification={item} />}
      empty={
        <EmptyState
          icon={Bell}
          title={t('activity.empty')}
          body={t('activity.emptyBody', { name })}
        />
      }
    />
  );
}
