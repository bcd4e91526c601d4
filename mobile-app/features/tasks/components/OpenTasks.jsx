import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { ListRow, QueryStatus, Rise, Section } from '../../../components/index.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useOpenTasks } from '../hooks/useTasks.js';
import { useUnreadCancellations } from '../hooks/useUnreadCancellations.js';
import { TaskCard } from './TaskCard.jsx';

export function OpenTasks() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { query, tasks: openTasks } = useOpenTasks();
  const cancelledTasks = useUnreadCancellations();
  // The two lists refresh separately, so a task can briefly be in both.
  const cancelledIds = cancelledTasks.map(({ id }) => id);
  const tasks = [...cancelledTasks, ...openTasks.filter(({ id }) => !cancelledIds.includes(id))];

  return (
    <Section title={t('home.openTasks')}>
      <QueryStatus query={query} />
      {tasks.map((task) => (
        <Rise key={task.id}>
          <TaskCard task={task} />
        </Rise>
      ))}
      {query.data && tasks.length === 0 && (
        <ListRow
          icon={CarFront}
          iconTone="accent"
          title={t('home.empty')}
          subtitle={t('tasks.ask')}
          onPress={() => navigation.navigate('PickupForm')}
        >
          <ChevronRight size={18} color={colors.soft} />
        </ListRow>
      )}
    </Section>
  );
}
