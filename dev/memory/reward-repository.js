export const createRewardRepository = ({ coinEntries, medals, rideTotals }) => ({
  addEntry: coinEntries.insert,
  listEntries: (userId, page) => coinEntries.newestFirst({ userId }, 'at', page),
  findBalance: async (userId) => ({
    balance: (await coinEntries.all({ userId })).reduce((sum, { amount }) => sum + amount, 0),
  }),
  addMedal: medals.insert,
  listMedals: (userId) => medals.all({ userId }),
  markCelebrated: (userId, codes) =>
    medals.update((row) => row.userId === userId && codes.includes(row.code), {
      isCelebrated: true,
    }),
  findTotals: (userId) => rideTotals.find({ userId }),
  saveTotals: (userId, totals) => rideTotals.put({ ...totals, userId }),
});
