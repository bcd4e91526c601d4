import { HOUR_MS } from '@kissmile/core';
import { sweepSignIns } from './modules/auth/index.js';
import { deliverCard } from './modules/cards/index.js';
import { sendCycleReminder } from './modules/cycles/index.js';
import { processAllDayReminders, processEventReminders } from './modules/events/index.js';
import { pushAccountChange, pushNotification } from './modules/notifications/index.js';
import { deleteCouple, sweepInvites } from './modules/pairing/index.js';
import { deleteExpiredPhotos } from './modules/photos/index.js';
import { sendRideReminder } from './modules/tasks/index.js';
import { sweepReceipts } from './modules/writes/index.js';
import { fromNow } from './support/clock.js';

export async function runJobs({ store, push, log }) {
  const scheduleSweep = (delayMs) =>
    store.jobs.add('sweep', {}, { runAt: fromNow(delayMs), key: 'sweep' });

  /** Locks `row`'s couple before any other row, as requests do, so that the two cannot deadlock. */
  const runUnderCoupleLock = (row, work) =>
    store.transaction(async (db) => {
      if (row?.coupleId) await db.people.lockActiveCoupleShared(row.coupleId);
      await work(db);
    });

  await store.work(
    {
      push: (payload) => pushNotification({ store, push }, payload),
      pushAccountChange: (payload) => pushAccountChange({ store, push }, payload),
      deliverCard: async ({ cardId }) =>
        runUnderCoupleLock(await store.cards.find(cardId), (db) => deliverCard(db, cardId)),
      processEventReminders: async ({ eventId }) =>
        runUnderCoupleLock(await store.events.find(eventId), (db) =>
          processEventReminders(db, eventId),
        ),
      processAllDayReminders: ({ coupleId }) =>
        runUnderCoupleLock({ coupleId }, (db) => processAllDayReminders(db, coupleId)),
      sendCycleReminder: async (payload) =>
        runUnderCoupleLock(await store.people.findUser(payload.ownerId), (db) =>
          sendCycleReminder(db, payload),
        ),
      sendRideReminder: async ({ taskId }) =>
        runUnderCoupleLock(await store.tasks.find(taskId), (db) => sendRideReminder(db, taskId)),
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
