import CarFront from 'lucide-react-native/icons/car-front';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipScroller, Field } from '../../../components/index.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { CATEGORY_STYLES } from '../../item-categories/index.js';
import { useMe } from '../../profile/index.js';
import { useEndedTasks, useOpenTasks } from '../hooks/useTasks.js';
import { selectRecentRequests } from '../services/recentRequests.js';

/** Passes one of the user's recent requests of `kind` to `onSelect`. */
export function RecentRequestChips({ kind, onSelect }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { user } = useMe();
  const tasks = [...useOpenTasks().tasks, ...useEndedTasks().tasks];
  const getLabel = kind === 'pickup' ? format.trip : ({ item }) => item;
  const ownRequests = tasks.filter((task) => task.kind === kind && task.requesterId === user.id);
  if (ownRequests.length === 0) return null;

  return (
    <Field label={t('tasks.askAgain')}>
      <ChipScroller>
        {selectRecentRequests(ownRequests, getLabel).map((task) => (
          <Chip
            key={task.id}
            label={getLabel(task)}
            icon={CarFront}
            onPress={() => onSelect(task)}
            style={styles.chip}
            {...CATEGORY_STYLES[task.category]}
          />
        ))}
      </ChipScroller>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 260 },
});
