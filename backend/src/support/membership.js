import { Refusal } from './refusal.js';

/** Refuses a request whose X-Couple-Id is not the caller's, or whose route needs a missing couple. */
export function assertCoupleAccess({ caller, headers, routeOptions }) {
  const intendedCoupleId = headers['x-couple-id']?.toLowerCase();
  if (intendedCoupleId && intendedCoupleId !== caller.coupleId)
    throw new Refusal(403, 'other_couple');
  if (!caller.coupleId && routeOptions.config.access !== 'person')
    throw new Refusal(403, 'not_paired');
}

/** The one check that a row fetched by its id is the caller's couple's. */
export function ownRow(caller, row, missingCode) {
  if (!row) throw new Refusal(404, missingCode);
  if (row.coupleId !== caller.coupleId) throw new Refusal(403, 'not_yours');
  return row;
}

/**
 * Handles a create whose id is taken by `row`. Returns `row` if `row[authorField]` is the caller,
 * so that a repeated create is harmless even without an Idempotency-Key. Otherwise throws a 409.
 */
export function requireRepeatedCreate(caller, row, authorField) {
  if (row?.coupleId === caller.coupleId && row[authorField] === caller.id) return row;
  throw new Refusal(409, 'id_taken');
}
