import { plainForm } from './text.js';

// The distance between the `order` values of appended items. It can be halved 24 times.
export const ORDER_GAP = 2 ** 24;

const LINE_BREAK = /[\n\r\u2028\u2029]/;
// A bullet or list number, a checkbox, or both: "- ", "2. ", "•", "- [ ] ". "-18" and "1.5" are numbers.
const LIST_MARKER = /^([-–—](?!\d)|[*+](?!\S)|\d{1,3}[.)](?!\d)|[•◦▪☐])?\s*(\[[ xX]?\]\s*)?/;

/** Splits pasted text into one item text per line, without blank lines and list markers. */
export function splitItemLines(text) {
  return text
    .split(LINE_BREAK)
    .map((line) => line.trim().replace(LIST_MARKER, ''))
    .filter((line) => plainForm(line) !== '');
}

/** Returns the `order` between two items. `previous` or `next` is null at an end of the list. */
export function getOrderBetween(previous, next) {
  if (previous && next) return (previous.order + next.order) / 2;
  if (previous) return previous.order + ORDER_GAP;
  if (next) return next.order - ORDER_GAP;
  return 0;
}

/**
 * Returns the fields that a write of `done` changes, which are none if the item is in that state.
 * An undo with `expectedDoneBy` reopens the item only if that user ticked it.
 */
export function getDoneChanges(item, { done, expectedDoneBy }, actorId, tappedAt) {
  if (done === undefined || done === item.done) return {};
  if (done) return { done, doneBy: actorId, doneAt: tappedAt };
  if (expectedDoneBy && expectedDoneBy !== item.doneBy) return {};
  return { done, doneBy: null, doneAt: null };
}
