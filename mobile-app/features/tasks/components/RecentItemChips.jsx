import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipScroller, Field } from '../../../components/index.js';
import { CATEGORY_STYLES } from '../../item-categories/index.js';
import { useMe } from '../../profile/index.js';
import { useEndedTasks, useOpenTasks } from '../hooks/useTasks.js';
import { getRepeatValues, selectRecentRequests } from '../services/shoppingValues.js';

/** Passes the form values of one of the user's recent requests to `onSelect`. */
export function RecentItemChips({ onSelect }) {
  const { t } = useTranslation();
  const { user } = useMe();
  const tasks = [...useOpenTasks().tasks, ...useEndedTasks().tasks];
  const recentRequests = selectRecentRequests(tasks, user.id);
  if (recentRequests.length === 0) return null;

  return (
    <Field label={t('shoppingForm.recent')}>
      <ChipScroller>
        {recentRequests.map((task) => (
          <Chip
            key={task.id}
            label={task.item}
            onPress={() => onSelect(getRepeatValues(task))}
            style={styles.chip}
            {...CATEGORY_STYLES[task.category]}
          />
        ))}
      </ChipScroller>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 220 },
});
