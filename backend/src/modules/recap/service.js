import { getInstantAt, listRecapBoundaries } from '@kissmile/core';
import { getToday, now } from '../../support/clock.js';

const EMPTY_TOTALS = { rides: 0, distanceM: 0, errands: 0, wishes: 0, cards: 0, coins: 0 };

export async function getRecap(db, caller, { period, timeZone = caller.timeZone }) {
  const dates = listRecapBoundaries(period ?? getToday(timeZone).slice(0, 7));
  const boundaries = dates.map((date) => getInstantAt(date, '00:00:00', timeZone));
  const couple = {
    ...(await db.people.findCouple(caller.coupleId)),
    memberIds: [caller.id, caller.partnerId],
  };
  const rowsByTable = await Promise.all([
    db.recap.sumTasks(couple, boundaries),
    db.recap.sumWishItems(couple, boundaries),
    // A bottle in flight must not show in its recipient's count.
    db.recap.sumCards(couple, boundaries, now()),
    db.recap.sumEarnedCoins(couple, boundaries),
  ]);

  const totals = { ...EMPTY_TOTALS };
  const buckets = dates.slice(0, -1).map((date) => ({ date, ...EMPTY_TOTALS }));
  for (const { bucketNumber, ...sums } of rowsByTable.flat()) {
    for (const [name, sum] of Object.entries(sums)) {
      buckets[bucketNumber - 1][name] += sum;
      totals[name] += sum;
    }
  }
  return { totals, buckets };
}
