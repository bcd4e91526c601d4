import { useFormat } from '../../../context/LocaleContext.jsx';
import { useForm } from '../../../hooks/useForm.js';
import { EMPTY_PICKUP, pickupErrors, toFields, toValues } from '../services/pickupValues.js';
import { useSaveTask } from './useSaveTask.js';

/** The form for a new request, for editing `task`, or for resending the `refused` outbox entry. */
export function usePickupForm({ task, refused, onDone }) {
  const format = useFormat();
  const saveTask = useSaveTask({ kind: 'pickup', task, refused });

  function save(values) {
    const fields = toFields(values, Date.now());
    const text = `${format.trip(fields)}\n${fields.note}`.trim();
    return saveTask(fields, { text, values });
  }

  return useForm({
    name: `pickup/${(task ?? refused)?.id ?? 'new'}`,
    initial: task ? toValues(task) : (refused?.typed.values ?? EMPTY_PICKUP),
    errorsOf: (values) => pickupErrors(values, task, Date.now()),
    save,
    onDone,
  });
}
