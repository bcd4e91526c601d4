export const createInviteRepository = ({ invites: table }) => ({
  addIfNew: table.insertIfNew,
  find: (code) => table.find({ code }),
  findUsable: (userId, instant) =>
    table.find((row) => row.userId === userId && !row.isSpent && row.expiresAt > instant),
  spendAllOf: (userIds) =>
    table.update(({ userId }) => userIds.includes(userId), { isSpent: true }),
  deleteBefore: (instant) => table.remove(({ expiresAt }) => expiresAt < instant),
});
