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
    const response = await request.server.store.transaction((db) => runOnce(db, request, change));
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

function createReceipt({ caller, headers, method, url, body, routeOptions }) {
  return {
    userId: caller.id,
    key: digest(headers['idempotency-key']),
    coupleId: caller.coupleId,
    // A body that no schema has checked may be nested too deeply to serialize.
    requestHash: digest(JSON.stringify([method, url, routeOptions.schema.body && body])),
    createdAt: now(),
  };
}

/**
 * Locks the caller's couple, and returns whether `receipt` is the first with its key. A claim waits
 * for a first call that is still running, and succeeds if that one rolls back.
 */
async function lockAndClaim(db, request, receipt) {
  // One statement does both for a new write in an active couple, which is nearly every write.
  const { endsCouple } = request.routeOptions.config;
  if (!endsCouple && (await db.receipts.claimUnderSharedLock(receipt))) return true;

  await lockCallersCouple(db, request);
  return db.receipts.claim({ ...receipt, coupleId: request.caller.coupleId });
}

async function runOnce(db, request, change) {
  const runChange = async () => (await change(db, request)) ?? null;
  if (!request.headers['idempotency-key']) {
    await lockCallersCouple(db, request);
    return runChange();
  }

  const receipt = createReceipt(request);
  if (!(await lockAndClaim(db, request, receipt))) {
    const firstReceipt = await db.receipts.find(receipt.userId, receipt.key);
    if (firstReceipt.requestHash !== receipt.requestHash) throw new Refusal(422, 'key_reused');
    return firstReceipt.answer;
  }
  const response = await runChange();
  await db.receipts.saveAnswer(receipt.userId, receipt.key, response);
  return response;
}

export const sweepReceipts = (db) => db.receipts.deleteBefore(fromNow(-RECEIPT_LIFE_MS));
