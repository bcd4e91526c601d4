import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../context/AccountContext.jsx';
import { useQueueing } from './useQueueing.js';

/**
 * A form whose changes are kept on the phone, as the draft called `name`, until `save(values)`
 * has queued them. `errorsOf(values)` gives a message per field, shown from the first submit on.
 * `initial` holds the values of untouched fields, or is a function from the draft to them.
 * `preset` holds values chosen by the way the form was opened. They overwrite an existing draft's,
 * and are saved in a new draft with its first change.
 */
export function useForm({ name, initial, preset, errorsOf, save, confirmation, onDone }) {
  const { drafts } = useAccount();
  const queue = useQueueing();
  const draft = useStore(drafts.store, (all) => all[name]);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isDraftRestored, setIsDraftRestored] = useState(Boolean(draft));
  const [resets, setResets] = useState(0);
  const mergeValues = (changes) => ({
    ...(typeof initial === 'function' ? initial({ ...preset, ...changes }) : initial),
    ...preset,
    ...changes,
  });
  const values = mergeValues(draft);

  const applyPreset = useEffectEvent(() => {
    if (draft && preset) drafts.set(name, { ...draft, ...preset });
  });
  useLayoutEffect(() => applyPreset(), []);

  function discard() {
    drafts.set(name, null);
    setIsDraftRestored(false);
    setShowsErrors(false);
    setResets(resets + 1);
  }

  async function submit() {
    if (Object.values(errorsOf(values)).some(Boolean)) return setShowsErrors(true);
    if (!(await queue(() => save(values), confirmation))) return;
    onDone?.(values);
    discard();
  }

  return {
    values,
    errors: showsErrors ? errorsOf(values) : {},
    isChanged: Boolean(draft),
    /** Whether the form opened with a stored draft, and still holds it. */
    isDraftRestored,
    /** As a `key`, this resets parts that keep state of their own. */
    resets,
    discard,
    submit,

    /** Takes changes, or a function from the latest values to changes. */
    change(changes) {
      const latest = drafts.store.getState()[name];
      drafts.set(name, {
        ...preset,
        ...latest,
        ...(typeof changes === 'function' ? changes(mergeValues(latest)) : changes),
      });
    },
  };
}
