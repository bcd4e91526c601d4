export const createTaskRepository = ({ tasks: table }) => ({
  addIfNew: table.insertIfNew,
  find: (id) => table.find({ id }),
  lock: (id) => table.find({ id }),
  update: (id, changes) => table.update({ id }, changes),
  async cancelOpen(coupleId, cancelledBy, endedAt) {
    const openTasks = await table.all({ coupleId, endedAt: null });
    for (const { id, version } of openTasks)
      await table.update(
        { id },
        { state: 'cancelled', cancelledBy, endedAt, version: version + 1 },
      );
    return openTasks;
  },
  clearCancelReasonsBy: (cancelledBy) => table.update({ cancelledBy }, { cancelReason: '' }),
  listWithRoute: (coupleId) =>
    table.listAscending((row) => row.coupleId === coupleId && row.pointCount > 0, 'createdAt'),
  findUnderway: (helperId) =>
    table.find((row) => row.helperId === helperId && row.startedAt && !row.endedAt),
  listByIds: (coupleId, ids) =>
    table.all((row) => row.coupleId === coupleId && ids.includes(row.id)),
  listAll: (coupleId, page) => table.newestFirst({ coupleId }, 'createdAt', page),
  listOpen: (coupleId, page) => table.newestFirst({ coupleId, endedAt: null }, 'createdAt', page),
  listEnded: (coupleId, page) =>
    table.newestFirst((row) => row.coupleId === coupleId && row.endedAt, 'endedAt', page),
});
