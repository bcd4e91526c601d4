import { SECOND_MS } from '@kissmile/core';
import pTimeout from 'p-timeout';
import { notificationOutcomes, openInbox } from '../features/notifications/services/index.js';
import { profileOutcomes } from '../features/profile/services/index.js';
import {
  openRideRecorder,
  openTasksQuery,
  taskOutcomes,
} from '../features/tasks/services/index.js';
import { createApiClient } from '../services/apiClient.js';
import { openDrafts } from '../services/drafts.js';
import { createLiveConnection } from '../services/liveConnection.js';
import { openOutbox } from '../services/outbox.js';
import { openQueryCache } from '../services/queryCache.js';

/** For each kind of write, how the server's answer goes into the cache. */
const OUTCOMES = { ...notificationOutcomes, ...profileOutcomes, ...taskOutcomes };

const NEWS_WHILE_DRIVING_MS = 30 * SECOND_MS;
// Android stops timers once a location task returns, and rations how long such tasks may run.
const UPLOAD_WAIT_MS = 3 * SECOND_MS;

/** Everything that runs for one signed-in person. It needs no screen, as background tasks have none. */
export async function openAccount({
  device,
  connection,
  pushGatewayFor,
  token,
  storage,
  onSignedOut,
}) {
  const api = createApiClient({ device, connection, token, onSignedOut });
  const live = createLiveConnection({ device, token, onSignedOut });
  const pushGateway = pushGatewayFor({ api, live });
  const cacheStorage = storage.within('cache');
  const cache = await openQueryCache(cacheStorage);
  const drafts = await openDrafts(storage);
  const outbox = await openOutbox({
    api,
    storage: storage.within('outbox'),
    onSent: (entry, answer) => OUTCOMES[entry.kind]?.(cache, answer, entry),
    onRefused: cache.refreshAll,
  });
  const inbox = await openInbox({ device, storage, api, cache, outbox, pushGateway });
  const recorder = await openRideRecorder({
    location: device.location,
    storage,
    api,
    cache,
    outbox,
  });

  const fetchChanges = () => Promise.all([cache.refreshAll(), inbox.catchUp()]);
  const sync = () => Promise.all([outbox.retryNow(), fetchChanges()]);
  let newsFetchedAt = 0;

  // Without a push relay, this is how a driver with a locked phone hears of a cancel or a nudge.
  async function uploadRide() {
    await outbox.flush();
    const hasStopped = !(await recorder.currentRide());
    const isNewsDue = hasStopped || Math.abs(Date.now() - newsFetchedAt) >= NEWS_WHILE_DRIVING_MS;
    if (device.appState.isActive() || !isNewsDue) return;
    newsFetchedAt = Date.now();
    await inbox.catchUp();
  }

  function resume() {
    if (!device.appState.isActive()) return outbox.retryNow();
    sync();
    live.connect();
    recorder.resume();
  }

  const subscriptions = [
    live.on('ready', sync),
    // Some networks block WebSockets. There, each failed try is the cue to ask instead.
    live.on('lost', fetchChanges),
    live.on('changed', ({ resources }) => resources.forEach(cache.refresh)),
    device.network.onChange((isConnected) => isConnected && resume()),
    device.appState.onChange((isActive) => (isActive ? resume() : live.disconnect())),
  ];
  resume();

  return {
    api,
    cache,
    drafts,
    inbox,
    outbox,
    pushGateway,
    recorder,
    sync,

    async handleFixes(fixes) {
      await recorder.addFixes(fixes);
      await pTimeout(uploadRide(), { milliseconds: UPLOAD_WAIT_MS, message: false });
    },

    async syncInBackground() {
      await sync();
      // So that a request announced now can be opened later with no signal.
      await cache.client.prefetchQuery(openTasksQuery(api));
      await outbox.flush();
    },

    async close() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      live.disconnect();
      await Promise.all([recorder, inbox, outbox, cache].map((part) => part.close()));
    },

    erase: ({ keepsUnsent }) => (keepsUnsent ? cacheStorage : storage).clear(),
  };
}
