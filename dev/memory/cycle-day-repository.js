export const createCycleDayRepository = ({ cycleDays }) => ({
  addIfNew: cycleDays.insertIfNew,
  find: (ownerId, date) => cycleDays.find({ ownerId, date }),
  update: (id, changes) => cycleDays.update({ id }, changes),
  delete: (id) => cycleDays.remove({ id }),
  async list(ownerId, { beforeDate, changedAfter, limit }) {
    const days = await cycleDays.listAscending(
      (day) => day.ownerId === ownerId && day.date < beforeDate && day.version > changedAfter,
      'date',
    );
    return days.reverse().slice(0, limit + 1);
  },
  count: async (ownerId) => ({ dayCount: (await cycleDays.all({ ownerId })).length }),
  listFlowDays: (ownerId) => cycleDays.all((day) => day.ownerId === ownerId && day.flow !== 'none'),
});
