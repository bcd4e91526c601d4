import { lastPoints, MAX_RECORDING_MS, newSampler, sampleFixes } from '@kissmile/core';
import { QueryObserver } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { t } from '../../../i18n/index.js';
import { trackKey, withUnsentPoints } from './routeTrack.js';
import { cachedTask, taskQuery } from './taskQueries.js';
import { pointsWrites, applyUnsentTaskWrites } from './taskWrites.js';

const KEY = 'ride';
const CLOCK_SLACK_MS = 10_000;

const isUsable = (access) => access === 'precise' || access === 'approximate';

function sampleRide({ sampler, sampledAt, endsAt }, fixes, now) {
  const upTo = (time) => fixes.filter((fix) => fix.t <= time);
  // Once the phone's clock is put back, every new fix would pass for one already seen.
  return now < sampledAt - CLOCK_SLACK_MS
    ? sampleFixes(newSampler(now - CLOCK_SLACK_MS, sampler.nextSeq), upTo(now))
    : sampleFixes(sampler, upTo(endsAt));
}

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

  function hasEnded({ task: { id, recorderId } }) {
    const known = cachedTask(cache.client, id);
    if (!known) return false;
    const [task] = applyUnsentTaskWrites([known], outbox.store.getState().waiting);
    return task.state !== 'in_progress' || task.recorderId !== recorderId;
  }

  /** On any screen, the partner may cancel, the Start be refused or another phone take over. */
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

  async function begin({ id, coupleId, recorderId, startedAt, nextSeq }) {
    const from = Date.now();
    store.setState({ access: 'asking' });
    // Saved before asking, so that allowing location later in Settings picks the ride up too.
    await inTurn(async () => {
      const track = withUnsentPoints(
        cache.client.getQueryData(trackKey(id)),
        id,
        outbox.store.getState().waiting,
      );
      const sampler = newSampler(from, Math.max(nextSeq, track.nextSeq));
      await save({
        task: { id, coupleId, recorderId },
        endsAt: Date.parse(startedAt) + MAX_RECORDING_MS,
        sampler,
        sampledAt: from,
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
    const sampledAt = Date.now();
    const { sampler, points } = sampleRide(ride, fixes, sampledAt);
    await save({ ...ride, sampler, sampledAt, unqueued: [...ride.unqueued, ...points] });
    await queuePoints(current());
    if (Date.now() > ride.endsAt) await stop();
  }

  if (saved) watch(saved);

  return {
    store,
    begin: (task) => begin(task).catch(reportFailure),
    resume: () => inTurn(matchRide).catch(reportFailure),
    addFixes: (fixes) => inTurn(record, fixes),
    currentRide: () => inTurn(current),
    abandonRide: () => inTurn(stop),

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
