import { Refusal } from './refusal.js';

/** The one check that a row fetched by its id is the caller's couple's. */
export function ownRow(caller, row, missingCode) {
  if (!row) throw new Refusal(404, missingCode);
  if (row.coupleId !== caller.coupleId) throw new Refusal(403, 'not_yours');
  return row;
}
