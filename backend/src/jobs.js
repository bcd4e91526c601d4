import { HOUR_MS } from '@kissmile/core';
import { sweepSignIns } from './modules/auth/index.js';
import { deliverCard } from './modules/cards/index.js';
import { sendCycleReminder } from './modules/cycles/index.js';
import { processAllDayReminders, processEventReminders } from './modules/events/index.js';
import { pushNotification } from './modules/notifications/index.js';
import { deleteCouple, sweepInvites } from './modules/pairing/index.js';
import { deleteExpiredPhotos } from './modules/photos/index.js';
import { sendRideReminder } from './modules/tasks/index.js';
import { sweepReceipts } from './modules/writes/index.js';
import { fromNow } from './support/clock.js';

export async function runJobs({ store, push, log }) {
  const scheduleSweep = (delayMs) =>
    store.jobs.add('sweep', {}, { runAt: fromNow(delayMs), key: 'sweep' });

  await store.work(
    {
      push: (payload) => pushNotification({ store, push }, payload),
      deliverCard: ({ cardId }) => store.transaction((db) => deliverCard(db, cardId)),
      processEventReminders: ({ eventId }) =>
        store.transaction((db) => processEventReminders(db, eventId)),
      processAllDayReminders: ({ coupleId }) =>
        store.transaction((db) => processAllDayReminders(db, coupleId)),
      sendCycleReminder: (payload) => store.transaction((db) => sendCycleReminder(db, payload)),
      sendRideReminder: ({ taskId }) => store.transaction((db) => sendRideReminder(db, taskId)),
      deleteCouple: ({ coupleId }) => store.transaction((db) => deleteCouple(db, coupleId)),
      async sweep() {
        await sweepSignIns(store);
        await sweepInvites(store);
        await sweepReceipts(store);
        await deleteExpiredPhotos(store);
        await scheduleSweep(HOUR_MS);
      },
    },
    log,
  );
  await scheduleSweep(0);
}
