const EARNING_REASONS = ['pickup', 'shopping', 'medal'];

/** Returns one result for each row whose `field` is within `boundaries`. The service adds them up. */
function assignBuckets(rows, field, boundaries, getSums) {
  return rows
    .filter((row) => row[field] >= boundaries[0] && row[field] < boundaries.at(-1))
    .map((row) => ({
      bucketNumber: boundaries.findIndex((boundary) => boundary > row[field]),
      ...getSums(row),
    }));
}

export const createRecapRepository = ({ tasks, wishItems, cards, coinEntries }) => ({
  async sumTasks(couple, boundaries) {
    const rows = await tasks.all((task) => task.coupleId === couple.id && task.completedAt);
    return assignBuckets(rows, 'endedAt', boundaries, ({ kind, distanceM }) =>
      kind === 'pickup' ? { rides: 1, distanceM: Math.round(distanceM) } : { errands: 1 },
    );
  },
  async sumWishItems(couple, boundaries) {
    const rows = await wishItems.all(
      (item) => item.coupleId === couple.id && item.done && item.doneBy !== item.addedBy,
    );
    return assignBuckets(rows, 'doneAt', boundaries, () => ({ wishes: 1 }));
  },
  async sumCards(couple, boundaries, deliveredBy) {
    const rows = await cards.all(
      (card) => card.coupleId === couple.id && card.deliverAt <= deliveredBy,
    );
    return assignBuckets(rows, 'deliverAt', boundaries, () => ({ cards: 1 }));
  },
  async sumEarnedCoins({ memberIds, pairedAt }, boundaries) {
    const rows = await coinEntries.all(
      ({ userId, reason, at }) =>
        memberIds.includes(userId) && EARNING_REASONS.includes(reason) && at >= pairedAt,
    );
    return assignBuckets(rows, 'at', boundaries, ({ amount }) => ({ coins: amount }));
  },
});
