import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryStatus, Rise, Section } from '../../../components/index.js';
import { useOpenTasks } from '../hooks/useTasks.js';
import { TaskCard } from './TaskCard.jsx';

export function OpenTasks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, tasks } = useOpenTasks();
  return (
    <Section title={t('home.openTasks')}>
      <QueryStatus query={query} />
      {tasks.map((task) => (
        <Rise key={task.id}>
          <TaskCard task={task} />
        </Rise>
      ))}
      {query.data && tasks.length === 0 && (
        <EmptyState
          icon={CarFront}
          title={t('home.empty')}
          actionLabel={t('tasks.ask')}
          onAction={() => navigation.navigate('PickupForm')}
        />
      )}
    </Section>
  );
}
