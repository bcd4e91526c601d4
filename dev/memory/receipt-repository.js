export const createReceiptRepository = ({ receipts: table, couples }) => ({
  claim: table.insertIfNew,
  claimUnderSharedLock: async (receipt) =>
    (await couples.find({ id: receipt.coupleId, endedAt: null })) && table.insertIfNew(receipt),
  find: (userId, key) => table.find({ userId, key }),
  saveAnswer: (userId, key, answer) => table.update({ userId, key }, { answer }),
  deleteByCouple: (coupleId) =>
    table.remove((row) => (row.coupleId ?? row.answer?.couple?.id) === coupleId),
  deleteBefore: (instant) => table.remove(({ createdAt }) => createdAt < instant),
});
