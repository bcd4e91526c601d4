import { CYCLE_DAY_DEFAULTS, TEXT_RULES } from '@kissmile/core';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useForm } from '../../../hooks/useForm.js';
import { textError } from '../../../i18n/textError.js';
import { getChangedFields } from '../../../services/changedFields.js';
import { useMe } from '../../profile/index.js';
import { createLogDayWrite, getCycleDraftName } from '../services/index.js';
import { getInitialFlow } from '../services/periodProgress.js';

/** Returns the draft's `edits` that differ from its `base`: the day as it was when each was begun. */
const getEdits = ({ edits, base }) => getChangedFields(base, edits) ?? {};

/** The form for `date` in `log`. A field that is not being edited follows the partner's changes. */
export function useDayForm(log, date, onDone) {
  const format = useFormat();
  const me = useMe();
  const { outbox } = useAccount();
  const isLogged = log.daysByDate.has(date);
  const day = log.daysByDate.get(date) ?? CYCLE_DAY_DEFAULTS;

  async function saveDraft(draft) {
    const changes = getEdits(draft);
    if (isLogged && Object.keys(changes).length === 0) return;
    const typed = changes.note
      ? { text: `${format.dayAndMonth(date)}\n${changes.note}` }
      : undefined;
    const seenDay = { ...draft.base, ownerId: log.ownerId, date };
    await outbox.add(createLogDayWrite(me, seenDay, changes, typed));
  }

  const form = useForm({
    name: getCycleDraftName(log.ownerId, date),
    initial: { edits: isLogged ? {} : { flow: getInitialFlow(log, date) }, base: day },
    errorsOf: ({ edits }) => ({ note: textError(edits.note ?? '', TEXT_RULES.note) }),
    save: saveDraft,
    onDone,
  });

  function changeField(field, value) {
    form.change((draft) => {
      const edits = getEdits(draft);
      const base = field in edits ? draft.base : { ...draft.base, [field]: day[field] };
      return { edits: { ...edits, [field]: value }, base };
    });
  }

  return { ...form, values: { ...day, ...getEdits(form.values) }, changeField };
}
