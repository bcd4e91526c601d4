import { countRide, MEDALS, NO_RIDES, rideCoins, SHOPPING_COINS } from '@kissmile/core';
import { v7 as createId } from 'uuid';
import { announce } from '../../support/announce.js';
import { cursorBy, toPage } from '../../support/paging.js';
import { Refusal } from '../../support/refusal.js';

const totalsOf = async (db, userId) => (await db.rewards.findTotals(userId)) ?? NO_RIDES;

export const getBalance = async (db, userId) =>
  (await db.rewards.findBalance(userId))?.balance ?? 0;

/** Adds a coin entry for `task`'s helper, dated at the task's completion. */
const creditHelper = (db, task, entry) =>
  db.rewards.addEntry({ id: createId(), userId: task.helperId, at: task.completedAt, ...entry });

/**
 * Pays for a completed ride and the medals it unlocks, and returns what the task shows of that.
 * The totals need no lock of their own: a helper has one ride under way, and its row is locked.
 */
export async function rewardRide(db, ride) {
  const { helperId: userId, completedAt } = ride;
  const coinBreakdown = rideCoins(ride);
  await creditHelper(db, ride, { amount: coinBreakdown.total, reason: 'pickup', refId: ride.id });

  const { totals, unlocked } = countRide(await totalsOf(db, userId), ride);
  await db.rewards.saveTotals(userId, totals);
  for (const { code, coins } of unlocked) {
    await db.rewards.addMedal({ userId, code, unlockedAt: completedAt, isCelebrated: false });
    await creditHelper(db, ride, { amount: coins, reason: 'medal', refId: code });
  }
  return { coins: coinBreakdown.total, coinBreakdown, medals: unlocked.map(({ code }) => code) };
}

export async function rewardPurchase(db, task) {
  await creditHelper(db, task, { amount: SHOPPING_COINS, reason: 'shopping', refId: task.id });
  return { coins: SHOPPING_COINS };
}

const addRedemptionEntry = (db, { id, redeemerId }, entry) =>
  db.rewards.addEntry({ id: createId(), userId: redeemerId, refId: id, ...entry });

/** The transaction must hold the redeemer's row lock. */
export async function chargeRedemption(db, redemption) {
  const { redeemerId, price, redeemedAt } = redemption;
  const balance = await getBalance(db, redeemerId);
  if (balance < price) throw new Refusal(422, 'not_enough_coins', { price, balance });
  await addRedemptionEntry(db, redemption, { amount: -price, reason: 'coupon', at: redeemedAt });
}

export async function refundRedemption(db, redemption) {
  const { price, endedAt } = redemption;
  await addRedemptionEntry(db, redemption, { amount: price, reason: 'refund', at: endedAt });
}

export async function listCoins(db, caller, page) {
  const entries = await db.rewards.listEntries(caller.id, page);

  // Entries outlive a couple, so only rows of the caller's current couple are described.
  async function loadRowsById(repository, reasons) {
    const ids = entries.filter(({ reason }) => reasons.includes(reason)).map(({ refId }) => refId);
    const rows = ids.length > 0 ? await repository.listByIds(caller.coupleId, ids) : [];
    return new Map(rows.map((row) => [row.id, row]));
  }
  const tasksById = await loadRowsById(db.tasks, ['pickup', 'shopping']);
  const redemptionsById = await loadRowsById(db.redemptions, ['coupon', 'refund']);
  const items = entries.map((entry) => ({
    ...entry,
    task: tasksById.get(entry.refId) ?? null,
    couponTitle: redemptionsById.get(entry.refId)?.title ?? null,
  }));
  return {
    ...toPage(items, page.limit, cursorBy('at')),
    balance: await getBalance(db, caller.id),
  };
}

export async function listMedals(db, caller) {
  const totals = await totalsOf(db, caller.id);
  const unlockedMedals = await db.rewards.listMedals(caller.id);
  const items = MEDALS.map(({ code, counts, goal, coins }) => {
    const unlocked = unlockedMedals.find((medal) => medal.code === code);
    return {
      code,
      goal,
      coins,
      progress: Math.min(totals[counts], goal),
      unlockedAt: unlocked?.unlockedAt ?? null,
      isCelebrated: unlocked?.isCelebrated ?? false,
    };
  });
  return { items, nextCursor: null };
}

export async function markMedalsCelebrated(db, caller, codes) {
  await db.rewards.markCelebrated(caller.id, codes);
  await announce(db, [caller.id], ['rewards']);
}
