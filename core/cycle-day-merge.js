import { SYMPTOMS } from './cycles.js';

const WORD_END = /[\wÀ-ɏ]$/;
// A letter or digit, or the decimals of a number.
const WORD_CONTINUATION = /^([\wÀ-ɏ]|[.,]\d)/;

function mergeSymptoms(current, base, edited) {
  const wasToggled = (symptom) => edited.includes(symptom) !== base.includes(symptom);
  return SYMPTOMS.filter((symptom) => (wasToggled(symptom) ? edited : current).includes(symptom));
}

/** Returns what `edited` adds after `base`, or all of `edited` if it changes a word of `base`. */
function getAddedText(base, edited) {
  const suffix = edited.slice(base.length);
  const continuesWord = WORD_END.test(base) && WORD_CONTINUATION.test(suffix);
  return (edited.startsWith(base) && !continuesWord ? suffix : edited).trim();
}

function mergeNote(current, base, edited) {
  if (current === base) return edited;
  const onlyAddsLines = (note) => note.startsWith(`${base}\n`);
  if (onlyAddsLines(current) && !onlyAddsLines(edited))
    return (edited + current.slice(base.length)).trim();

  const addition = getAddedText(base, edited);
  const isAlreadyThere = current === edited || `\n${current}\n`.includes(`\n${addition}\n`);
  return isAlreadyThere ? current : `${current}\n${addition}`.trim();
}

/**
 * Returns the fields to save when `changes` meet `day`. `base` holds the values that their author
 * saw. If a field has changed since, both notes and both symptom edits stay, and the owner's flow.
 */
export function mergeCycleDayChanges(day, { base, ...changes }, isOwner) {
  const seen = { ...day, ...base };
  const { flow = day.flow, symptoms = seen.symptoms, note = seen.note } = changes;
  return {
    flow: isOwner || day.flow === seen.flow ? flow : day.flow,
    symptoms: mergeSymptoms(day.symptoms, seen.symptoms, symptoms),
    note: mergeNote(day.note, seen.note, note),
  };
}
