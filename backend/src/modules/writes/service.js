import { DAY_MS } from '@kissmile/core';
import { fromNow, now } from '../../support/clock.js';
import { assertCoupleAccess } from '../../support/membership.js';
import { Refusal } from '../../support/refusal.js';
import { digest } from '../../support/secrets.js';

// Longer than a token lives unused, so a phone that comes back still finds its receipts.
const RECEIPT_LIFE_MS = 120 * DAY_MS;

/**
 * Makes the handler of a signed-in write. `change(db, request)` runs in one transaction with
 * the receipt for the request's Idempotency-Key, so it takes effect once however often it is sent.
 */
export function write(status, change) {
  return async (request, reply) => {
    const response = await request.server.store.transaction(async (db) => {
      await lockCallersCouple(db, request);
      return once(db, request, async () => (await change(db, request)) ?? null);
    });
    return reply.code(status).send(response);
  };
}

/**
 * Keeps the caller's couple from ending during the transaction. A route with `config.endsCouple`
 * takes the lock exclusively, and so waits for the couple's other writes.
 */
async function lockCallersCouple(db, request) {
  const { caller, routeOptions } = request;
  const lockCouple = routeOptions.config.endsCouple
    ? db.people.lockActiveCoupleExclusive
    : db.people.lockActiveCoupleShared;
  if (caller.coupleId && (await lockCouple(caller.coupleId))) return;

  // Without a couple, this orders the caller's writes with the deletion of their account.
  await db.people.acquireAdvisoryLock(caller.id);
  const user = await db.people.findUser(caller.id);
  if (!user) throw new Refusal(401, 'signed_out');
  request.caller = { ...caller, coupleId: null, partnerId: null };
  assertCoupleAccess(request);
}

async function once(db, { caller, headers, method, url, body, routeOptions }, run) {
  if (!headers['idempotency-key']) return run();
  const key = digest(headers['idempotency-key']);
  // A body that no schema has checked may be nested too deeply to serialize.
  const requestHash = digest(JSON.stringify([method, url, routeOptions.schema.body && body]));

  // A claim waits for a first call that is still running, and succeeds if that one rolls back.
  const isFirst = await db.receipts.claim({
    userId: caller.id,
    key,
    coupleId: caller.coupleId,
    requestHash,
    createdAt: now(),
  });
  if (!isFirst) {
    const receipt = await db.receipts.find(caller.id, key);
    if (receipt.requestHash !== requestHash) throw new Refusal(422, 'key_reused');
    return receipt.answer;
  }
  const answer = await run();
  await db.receipts.saveAnswer(caller.id, key, answer);
  return answer;
}

export const sweepReceipts = (db) => db.receipts.deleteBefore(fromNow(-RECEIPT_LIFE_MS));
