import { getEventsChecksum } from '@kissmile/core';

export const createEventRepository = ({ events }) => ({
  addIfNew: events.insertIfNew,
  find: (id) => events.find({ id }),
  lock: (id) => events.find({ id }),
  update: (id, changes) => events.update({ id }, changes),
  delete: (id) => events.remove({ id }),
  list: (coupleId, { updatedAfter = '', ...page }) =>
    events.newestFirst(
      (event) => event.coupleId === coupleId && event.updatedAt > updatedAfter,
      'createdAt',
      page,
    ),
  getChecksum: async (coupleId) => ({
    checksum: getEventsChecksum(await events.all({ coupleId })),
  }),
  listIds: (coupleId) => events.all({ coupleId }),
  listAnniversaries: (coupleId) => events.all({ coupleId, type: 'anniversary' }),
  listAllDayWithReminders: (coupleId) =>
    events.all(
      (event) => event.coupleId === coupleId && event.allDay && event.reminders.length > 0,
    ),
});
