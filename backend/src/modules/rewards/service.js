import { countRide, MEDALS, NO_RIDES, rideCoins } from '@kissmile/core';
import { v7 as newId } from 'uuid';
import { cursorBy, toPage } from '../../support/paging.js';

const totalsOf = async (db, userId) => (await db.rewards.findTotals(userId)) ?? NO_RIDES;

export const balanceOf = async (db, userId) => (await db.rewards.sumEntries(userId)).balance;

/**
 * Pays for a completed ride and the medals it unlocks, and returns what the task shows of that.
 * The totals need no lock of their own: a helper has one ride under way, and its row is locked.
 */
export async function rewardRide(db, ride) {
  const { helperId: userId, completedAt: at } = ride;
  const pay = (amount, reason, refId) =>
    db.rewards.addEntry({ id: newId(), userId, amount, reason, refId, at });

  const coinBreakdown = rideCoins(ride);
  await pay(coinBreakdown.total, 'pickup', ride.id);

  const { totals, unlocked } = countRide(await totalsOf(db, userId), ride);
  await db.rewards.saveTotals(userId, totals);
  for (const { code, coins } of unlocked) {
    await db.rewards.addMedal({ userId, code, unlockedAt: at });
    await pay(coins, 'medal', code);
  }
  return { coins: coinBreakdown.total, coinBreakdown, medals: unlocked.map(({ code }) => code) };
}

export async function listCoins(db, caller, page) {
  const entries = await db.rewards.listEntries(caller.id, page);
  return {
    ...toPage(entries, page.limit, cursorBy('at')),
    balance: await balanceOf(db, caller.id),
  };
}

export async function listMedals(db, caller) {
  const totals = await totalsOf(db, caller.id);
  const won = await db.rewards.listMedals(caller.id);
  const items = MEDALS.map(({ code, counts, goal, coins }) => ({
    code,
    goal,
    coins,
    progress: Math.min(totals[counts], goal),
    unlockedAt: won.find((medal) => medal.code === code)?.unlockedAt ?? null,
  }));
  return { items, nextCursor: null };
}
