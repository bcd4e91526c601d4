import { HOUR_MS } from '@kissmile/core';
import { sweepSignIns } from './modules/auth/index.js';
import { pushNotification } from './modules/notifications/index.js';
import { sweepInvites } from './modules/pairing/index.js';
import { deleteExpiredPhotos } from './modules/photos/index.js';
import { sweepReceipts } from './modules/writes/index.js';
import { fromNow } from './support/clock.js';

export async function runJobs({ store, push, log }) {
  const scheduleSweep = (delayMs) =>
    store.jobs.add('sweep', {}, { runAt: fromNow(delayMs), key: 'sweep' });

  await store.work(
    {
      push: (payload) => pushNotification({ store, push }, payload),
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
