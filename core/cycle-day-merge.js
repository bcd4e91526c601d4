import { SYMPTOMS } from './cycles.js';

function mergeSymptoms(current, base, edited) {
  const wasToggled = (symptom) => edited.includes(symptom) !== base.includes(symptom);
  return SYMPTOMS.filter((symptom) => (wasToggled(symptom) ? edited : current).includes(symptom));
}

function mergeNote(current, base, edited) {
  if (current === base) return edited;
  const addition = (edited.startsWith(base) ? edited.slice(base.length) : edited).trim();
  const isAlreadyThere = current === edited || current.endsWith(`\n${addition}`);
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
