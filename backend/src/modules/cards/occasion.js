import { DAY_MS, getOccasions, parseOccasionId } from '@kissmile/core';
import { fromNow, now } from '../../support/clock.js';
import { Refusal } from '../../support/refusal.js';
import { describeAccount } from '../people/index.js';

// How long a holiday card may wait in an offline phone and still count from its tap.
const MAX_SEND_DELAY_MS = 7 * DAY_MS;

/** Returns the open occasion that `occasion` names by id or by kind. Throws a 422 if none does. */
export async function requireOpenOccasion(db, caller, { occasion, at }) {
  const isTapTimeValid = at && at < now() && at > fromNow(-MAX_SEND_DELAY_MS);
  const { openOccasions, nextOccasion } = getOccasions(
    await describeAccount(db, caller),
    await db.events.listAnniversaries(caller.coupleId),
    isTapTimeValid ? at : now(),
    caller.timeZone,
  );
  const match = openOccasions.find(
    ({ id }) => !occasion || id === occasion || parseOccasionId(id).kind === occasion,
  );
  if (!match)
    throw new Refusal(422, 'occasion_closed', { opensOn: new Date(nextOccasion.opensOn) });
  return match;
}
