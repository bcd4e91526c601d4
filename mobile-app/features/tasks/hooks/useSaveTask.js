import { useAccount } from '../../../context/AccountContext.jsx';
import { getChangedFields } from '../../../services/changedFields.js';
import { useMe } from '../../profile/index.js';
import { createRequestWrite, stepWrite } from '../services/index.js';

/**
 * Returns a function that queues a form's `fields` as an edit of `task`, or else as a new request
 * of `kind` that replaces the `refused` outbox entry. `text` and `values` are kept for a refusal.
 */
export function useSaveTask({ kind, task, refused }) {
  const me = useMe();
  const { outbox } = useAccount();

  return async function saveTask(fields, { text, values }) {
    if (!task) {
      await outbox.add(createRequestWrite(me, { ...fields, kind }, { text, form: kind, values }));
      if (refused) await outbox.discard(refused.id);
      return;
    }
    const changes = getChangedFields(task, fields);
    if (changes)
      await outbox.add(stepWrite(task, me.user.id, { action: 'edit', ...changes }, { text }));
  };
}
