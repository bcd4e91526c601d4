import { shallow } from 'zustand/vanilla/shallow';

/** Returns those of `fields` whose value differs from `row`'s, or null if none does. */
export function getChangedFields(row, fields) {
  const entries = Object.entries(fields).filter(([field, value]) => !shallow(value, row[field]));
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}
