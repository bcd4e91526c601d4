import { getWallClock } from '@kissmile/core';
import { useState } from 'react';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useLocale } from '../../../context/LocaleContext.jsx';
import { useForm } from '../../../hooks/useForm.js';
import { useMe } from '../../profile/index.js';
import {
  createEventValues,
  getEventChanges,
  getEventFields,
  getEventValues,
  validateEventValues,
} from '../services/eventValues.js';
import { createEventAddWrite, createEventUpdateWrite } from '../services/index.js';

/**
 * The form for editing `event`, for resending the `refused` outbox entry, or for a new event on
 * `date`, which defaults to today. `onDone` receives the saved fields.
 */
export function useEventForm({ event, refused, date, onDone }) {
  const me = useMe();
  const { outbox } = useAccount();
  const { timeZone } = useLocale();
  const [openedAt] = useState(Date.now);
  const today = getWallClock(openedAt, timeZone).date;

  function getInitialValues(draft) {
    if (event) return getEventValues(event, timeZone);
    if (refused) return refused.typed.values;
    return createEventValues({ date: today, ...draft }, openedAt, timeZone);
  }

  async function saveValues(values) {
    const fields = getEventFields(values);
    const typed = { text: `${fields.title}\n${fields.note}`.trim() };
    if (event) {
      const changes = getEventChanges(getInitialValues(), values);
      if (changes) await outbox.add(createEventUpdateWrite(me, event.id, changes, typed));
      return;
    }
    await outbox.add(createEventAddWrite(me, fields, { ...typed, form: 'event', values }));
    if (refused) await outbox.discard(refused.id);
  }

  return useForm({
    name: `event/${(event ?? refused)?.id ?? 'new'}`,
    initial: getInitialValues,
    preset: date ? { date } : null,
    errorsOf: validateEventValues,
    save: saveValues,
    onDone: (values) => onDone(getEventFields(values)),
  });
}
