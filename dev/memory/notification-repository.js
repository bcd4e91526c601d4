export const createNotificationRepository = ({ notifications: table }) => ({
  addIfNew: table.insertIfNew,
  find: (id) => table.find({ id }),
  list: (userId, coupleId, page) =>
    table.newestFirst(
      (row) => row.userId === userId && [null, coupleId].includes(row.coupleId),
      'createdAt',
      page,
    ),
  async deleteByCouple(coupleId) {
    const undelivered = await table.all({ coupleId, deliveredAt: null });
    await table.remove({ coupleId });
    return undelivered;
  },
  listUndelivered: (userId) => table.all({ userId, deliveredAt: null }),
  deleteByRefId: (coupleId, refId) => table.remove({ coupleId, refId }),
  stamp: (userId, ids, { deliveredAt, readAt }) =>
    table.update(
      (row) => row.userId === userId && ids.includes(row.id),
      (row) => ({ deliveredAt: row.deliveredAt ?? deliveredAt, readAt: row.readAt ?? readAt }),
    ),
});
