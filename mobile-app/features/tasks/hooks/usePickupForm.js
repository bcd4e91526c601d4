import { useState } from 'react';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useForm } from '../../../hooks/useForm.js';
import {
  EMPTY_PICKUP,
  getPickupRepeatValues,
  pickupErrors,
  toFields,
  toValues,
} from '../services/pickupValues.js';
import { useSaveTask } from './useSaveTask.js';

/**
 * The form for a new request, for editing `task`, for repeating the task `template`, or for
 * resending the `refused` outbox entry.
 */
export function usePickupForm({ task, template, refused, onDone }) {
  const format = useFormat();
  const saveTask = useSaveTask({ kind: 'pickup', task, refused });
  const [openedAtMs] = useState(Date.now);

  function getInitialValues() {
    if (task) return toValues(task);
    if (template) return getPickupRepeatValues(template, openedAtMs);
    return refused?.typed.values ?? EMPTY_PICKUP;
  }

  function save(values) {
    const fields = toFields(values, Date.now());
    const text = `${format.trip(fields)}\n${fields.note}`.trim();
    return saveTask(fields, { text, values });
  }

  return useForm({
    name: `pickup/${(task ?? template ?? refused)?.id ?? 'new'}`,
    initial: getInitialValues(),
    errorsOf: (values) => pickupErrors(values, task, Date.now()),
    save,
    onDone,
  });
}
