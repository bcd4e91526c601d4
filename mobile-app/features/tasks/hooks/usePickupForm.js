import { useAccount } from '../../../context/AccountContext.jsx';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useForm } from '../../../hooks/useForm.js';
import { useMe } from '../../profile/index.js';
import { requestWrite, stepWrite } from '../services/index.js';
import {
  changedFields,
  EMPTY_PICKUP,
  pickupErrors,
  toFields,
  toValues,
} from '../services/pickupValues.js';

/** The form for a new request, for editing `task`, or for resending the `refused` outbox entry. */
export function usePickupForm({ task, refused, onDone }) {
  const me = useMe();
  const format = useFormat();
  const { outbox } = useAccount();

  async function save(values) {
    const fields = toFields(values, Date.now());
    const text =
      `${format.place(fields.pickup)} → ${format.place(fields.destination)}\n${fields.note}`.trim();
    if (!task) {
      await outbox.add(requestWrite(me, fields, { text, form: 'pickup', values }));
      if (refused) await outbox.discard(refused.id);
      return;
    }
    const changes = changedFields(task, fields);
    if (Object.keys(changes).length > 0)
      await outbox.add(stepWrite(task, me.user.id, { action: 'edit', ...changes }, { text }));
  }

  return useForm({
    name: `pickup/${(task ?? refused)?.id ?? 'new'}`,
    initial: task ? toValues(task) : (refused?.typed.values ?? EMPTY_PICKUP),
    errorsOf: (values) => pickupErrors(values, task, Date.now()),
    save,
    onDone,
  });
}
