import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListScreen } from '../../../components/index.js';
import { TaskCard } from '../components/TaskCard.jsx';
import { useEndedTasks } from '../hooks/useTasks.js';

export function HistoryScreen() {
  const { t } = useTranslation();
  const { query, tasks } = useEndedTasks();
  return (
    <ListScreen
      title={t('navigation.History')}
      query={query}
      items={tasks}
      renderItem={(task) => <TaskCard task={task} />}
      empty={
        <EmptyState
          icon={History}
          title={t('tasks.historyEmpty')}
          body={t('tasks.historyEmptyBody')}
        />
      }
    />
  );
}
