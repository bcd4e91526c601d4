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

  const sync = () => Promise.all([outbox.retryNow(), cache.refreshAll(), inbox.catchUp()]);

  function resume() {
    if (!device.appState.isActive()) return outbox.retryNow();
    // Not left to the live connection alone, which some networks block.
    sync();
    live.connect();
    recorder.resume();
  }

  const subscriptions = [
    live.on('ready', sync),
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
