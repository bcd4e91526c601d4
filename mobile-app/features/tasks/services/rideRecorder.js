import { lastPoints, MAX_RECORDING_MS, newSampler, sampleFixes } from '@kissmile/core';
import { QueryObserver } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { t } from '../../../i18n/index.js';
import { trackKey, withUnsentPoints } from './routeTrack.js';
import { cachedTask, taskQuery } from './taskQueries.js';
import { pointsWrites, withUnsentWrites } from './taskWrites.js';

const KEY = 'ride';

const isUsable = (access) => access === 'precise' || access === 'approximate';

/**
 * Turns the phone's fixes into queued route points while a ride is in progress, and at no other
 * time. Its store holds the `ride` being recorded and the location `access`: what the device
 * reported, 'asking' meanwhile, or 'failed' if the phone would not start.
 */
export async function openRideRecorder({ location, storage, api, cache, outbox }) {
  const saved = await storage.read(KEY);
  const store = createStore(() => ({ ride: saved, access: null }));
  // Android hands over batches of fixes in jobs that may overlap.
  const inTurn = pLimit(1);
  const current = () => store.getState().ride;
  let stopWatching = () => {};

  async function save(ride) {
    await storage.write(KEY, ride);
    store.setState({ ride });
  }

  // New points are stored with the sampler that numbered them, then moved to the outbox. If the
  // app dies between the two they are queued again, and the server ignores a seq that it has.
  async function queuePoints(ride) {
    for (const write of pointsWrites(ride.task, ride.unqueued)) await outbox.add(write);
    store.setState({ ride: { ...ride, unqueued: [] } });
  }

  async function stop() {
    stopWatching();
    await location.stopUpdates();
    if (current()) await save(null);
  }

  function hasEnded({ task: { id } }) {
    const known = cachedTask(cache.client, id);
    return (
      known && withUnsentWrites([known], outbox.store.getState().waiting)[0].state !== 'in_progress'
    );
  }

  /** The partner may cancel, or the server refuse the Start, whichever screen is open. */
  function watch({ task }) {
    const check = () => inTurn(() => current() && hasEnded(current()) && stop());
    const watched = [
      new QueryObserver(cache.client, taskQuery(api, cache.client, task.id)),
      outbox.store,
    ];
    const subscriptions = watched.map((source) => source.subscribe(check));
    stopWatching();
    stopWatching = () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Starts or stops the phone's updates to match the ride. Only while the app is in front. */
  async function matchRide() {
    const ride = current();
    if (!ride || Date.now() > ride.endsAt || hasEnded(ride)) return stop();
    await queuePoints(ride);
    const access = await location.checkAccess();
    store.setState({ access });
    if (isUsable(access))
      await location.startUpdates({ title: t('recording.title'), body: t('recording.body') });
  }

  const reportFailure = () => store.setState({ access: 'failed' });

  async function begin({ id, coupleId, startedAt, nextSeq }) {
    const from = Date.now();
    store.setState({ access: 'asking' });
    // Saved before asking, so that allowing location later in Settings picks the ride up too.
    await inTurn(async () => {
      if (current()?.task.id === id) return;
      const track = withUnsentPoints(
        cache.client.getQueryData(trackKey(id)),
        id,
        outbox.store.getState().waiting,
      );
      const sampler = newSampler(from, Math.max(nextSeq, track.nextSeq));
      await save({
        task: { id, coupleId },
        endsAt: Date.parse(startedAt) + MAX_RECORDING_MS,
        sampler,
        unqueued: [],
      });
      watch(current());
    });
    await location.requestAccess();
    await inTurn(matchRide);
  }

  async function record(fixes) {
    const ride = current();
    if (!ride) return stop();
    const { sampler, points } = sampleFixes(
      ride.sampler,
      fixes.filter((fix) => fix.t <= ride.endsAt),
    );
    await save({ ...ride, sampler, unqueued: [...ride.unqueued, ...points] });
    await queuePoints(current());
    if (Date.now() > ride.endsAt) await stop();
  }

  if (saved) watch(saved);

  return {
    store,
    begin: (task) => begin(task).catch(reportFailure),
    resume: () => inTurn(matchRide).catch(reportFailure),

    /** Resolves after the upload, because Android stops timers once the background task returns. */
    async addFixes(fixes) {
      await inTurn(() => record(fixes));
      await outbox.flush();
    },

    finish: (taskId) =>
      inTurn(async () => {
        const ride = current();
        if (ride?.task.id !== taskId) return;
        await queuePoints({ ...ride, unqueued: [...ride.unqueued, ...lastPoints(ride.sampler)] });
        await stop();
      }),

    /** Leaves the stored ride alone, so that signing in again resumes it. */
    close() {
      stopWatching();
      return inTurn(() => store.setState({ ride: null }));
    },
  };
}
