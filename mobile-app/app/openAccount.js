import { SECOND_MS } from '@kissmile/core';
import pTimeout from 'p-timeout';
import { createAppLock } from '../features/app-lock/services/index.js';
import { eventOutcomes, openReminderScheduler } from '../features/calendar/services/index.js';
import { cardOutcomes, createCardListQuery } from '../features/cards/services/index.js';
import { couponOutcomes } from '../features/coupons/services/index.js';
import { cycleOutcomes } from '../features/cycles/services/index.js';
import { notificationOutcomes, openInbox } from '../features/notifications/services/index.js';
import { placeOutcomes } from '../features/places/services/index.js';
import { ME_KEY, profileOutcomes } from '../features/profile/services/index.js';
import { RECAP_SOURCE_RESOURCES } from '../features/recap/services/index.js';
import { rewardOutcomes } from '../features/rewards/services/index.js';
import {
  getOpenTaskPhotoIds,
  openRideRecorder,
  openTasksQuery,
  taskOutcomes,
} from '../features/tasks/services/index.js';
import { createOpenWishQuery, wishOutcomes } from '../features/wish-list/services/index.js';
import { createApiClient } from '../services/apiClient.js';
import { openDrafts } from '../services/drafts.js';
import { createLiveConnection } from '../services/liveConnection.js';
import { openOutbox } from '../services/outbox.js';
import { createPhotoStore } from '../services/photoStore.js';
import { createPushRegistration } from '../services/pushRegistration.js';
import { openQueryCache } from '../services/queryCache.js';
import { openAccessWatcher } from './accessWatcher.js';

/** For each kind of write, how the server's answer goes into the cache. */
const OUTCOMES = {
  ...cardOutcomes,
  ...couponOutcomes,
  ...cycleOutcomes,
  ...eventOutcomes,
  ...notificationOutcomes,
  ...placeOutcomes,
  ...profileOutcomes,
  ...rewardOutcomes,
  ...taskOutcomes,
  ...wishOutcomes,
};

const NEWS_WHILE_DRIVING_MS = 30 * SECOND_MS;
// Android stops timers once a location task returns, and rations how long such tasks may run.
const UPLOAD_WAIT_MS = 3 * SECOND_MS;

/** Everything that runs for one signed-in person. It needs no screen, as background tasks have none. */
export async function openAccount({
  device,
  connection,
  preferences,
  pushGatewayFor,
  token,
  userId,
  storage,
  onSignedOut,
}) {
  const api = createApiClient({ device, connection, token, onSignedOut });
  const live = createLiveConnection({ device, token, onSignedOut });
  const pushGateway = pushGatewayFor({ api, live });
  const cacheStorage = storage.within('cache');
  const cache = await openQueryCache(cacheStorage);
  const drafts = await openDrafts(storage);
  const photos = createPhotoStore({ api, files: device.files, userId });
  const outbox = await openOutbox({
    api,
    photos,
    storage: storage.within('outbox'),
    onSent: (entry, answer) => OUTCOMES[entry.kind]?.(cache, answer, entry),
    onRefused: cache.refreshAll,
  });
  const services = { device, userId, storage, api, cache, drafts, outbox, photos };
  const reminders = await openReminderScheduler(services);
  const appLock = createAppLock({ device, preferences });
  const inbox = await openInbox({ ...services, pushGateway, reminders, appLock });
  const pushRegistration = createPushRegistration({
    notifications: device.notifications,
    pushGateway,
  });
  const recorder = await openRideRecorder({ ...services, location: device.location });
  const accessWatcher = await openAccessWatcher({ ...services, recorder });

  const fetchChanges = () =>
    Promise.all([
      cache.refreshAll().then(reminders.syncReminders),
      inbox.catchUp(),
      pushRegistration.syncToken(),
    ]);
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

  /** The photos that may exist only on this phone: those in a draft or in the outbox. */
  function getUnsentPhotoIds() {
    const { waiting, refused } = outbox.store.getState();
    const records = [...Object.values(drafts.store.getState()), ...waiting, ...refused];
    return records.map(({ photoId }) => photoId).filter(Boolean);
  }

  /** Caches what the user may need later with no signal: open requests, the wish list and cards. */
  async function prefetchForOffline() {
    if (!cache.client.getQueryData(ME_KEY)?.couple) return;
    await cache.client.prefetchQuery(openTasksQuery(api));
    await cache.client.prefetchQuery(createOpenWishQuery(api));
    await cache.client.prefetchInfiniteQuery(createCardListQuery(api, 'inbox'));
    await Promise.allSettled(getOpenTaskPhotoIds(cache.client).map(photos.loadPhoto));
  }

  function refreshResources({ resources }) {
    // The message about this phone's own write may arrive just before the response, or just after.
    const isAwaitingResponse = outbox.store.getState().waiting.length > 0;
    resources.forEach(isAwaitingResponse ? cache.scheduleRefresh : cache.refreshUnlessScheduled);
    if (resources.some((name) => RECAP_SOURCE_RESOURCES.includes(name))) cache.refresh('recap');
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
    live.on('changed', refreshResources),
    device.network.onChange((isConnected) => isConnected && resume()),
    device.appState.onChange((isActive) => (isActive ? resume() : live.disconnect())),
  ];
  resume();
  // A failed clean-up only costs disk space until the next launch.
  photos
    .deleteAllExcept([...getUnsentPhotoIds(), ...getOpenTaskPhotoIds(cache.client)])
    .catch(() => {});

  return {
    api,
    appLock,
    cache,
    drafts,
    inbox,
    outbox,
    photos,
    pushGateway,
    recorder,
    reminders,
    sync,

    async handleFixes(fixes) {
      await recorder.addFixes(fixes);
      await pTimeout(uploadRide(), { milliseconds: UPLOAD_WAIT_MS, message: false });
    },

    async syncInBackground() {
      // Not in parallel, because a write's response cancels the fetches that are under way.
      await outbox.retryNow();
      await fetchChanges();
      await prefetchForOffline();
      await outbox.flush();
    },

    /** Shows no notifications, because the system has just shown the push. */
    async syncAfterPush() {
      await outbox.flush();
      await cache.refreshAll();
      await reminders.syncReminders();
      await prefetchForOffline();
    },

    async close() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      live.disconnect();
      const parts = [
        accessWatcher,
        appLock,
        recorder,
        reminders,
        inbox,
        pushRegistration,
        outbox,
        cache,
        photos,
      ];
      await Promise.all(parts.map((part) => part.close()));
    },

    async erase({ keepsUnsent }) {
      await (keepsUnsent ? cacheStorage : storage).clear();
      await photos.deleteAllExcept(keepsUnsent ? getUnsentPhotoIds() : []);
    },
  };
}
