import { SECOND_MS } from '@kissmile/core';
import pLimit from 'p-limit';
import { openOutboxEntries } from './outboxEntries.js';

const LONGEST_REST_MS = 30 * SECOND_MS;
// How often a write may fail while the server is up before other rows' writes go ahead of it.
const STRIKES_TO_STEP_ASIDE = 3;

/**
 * Stores writes and sends them in order until the server saves or refuses each. A write has:
 *
 * - `kind` and `rowId`, by which screens lay it over the server's rows
 * - `request`: `{ method, url, data }`
 * - `lanes`: names of what it touches. It never overtakes a write that shares one
 * - `coupleId`, if it must not land in a later couple
 * - `photoId`, if the request needs that photo to be uploaded first
 * - `typed`: what to hand back to the person if it is refused
 * - `isQuiet`, if the person never asked for it and need not hear of it
 * - `isRepeatable`, if sending it twice is harmless without an Idempotency-Key
 *
 * `onSent(entry, answer)` is awaited before the entry leaves, so its effect never drops from view.
 */
export async function openOutbox({ storage, api, photos, onSent, onRefused }) {
  const entries = await openOutboxEntries(storage);
  const { store } = entries;
  const oneRunAtATime = pLimit(1);
  const setbacks = new Map();
  let retryTimer;
  let isClosed = false;

  // A rest longer than any we set means that the phone's clock was put back.
  function restLeftMs({ retryAt }) {
    const left = retryAt - Date.now();
    return left > 0 && left <= LONGEST_REST_MS ? left : 0;
  }

  /** The entry to send now, or else how long it is until one may be. */
  function nextUp() {
    const heldLanes = new Set();
    let waitMs = Infinity;
    for (const entry of store.getState().waiting) {
      const setback = setbacks.get(entry.id);
      const restMs = setback ? restLeftMs(setback) : 0;
      if (restMs === 0 && !entry.lanes.some((lane) => heldLanes.has(lane))) return { entry };
      if (restMs > 0) waitMs = Math.min(waitMs, restMs);
      if (restMs > 0 && setback.strikes < STRIKES_TO_STEP_ASIDE) break;
      entry.lanes.forEach((lane) => heldLanes.add(lane));
    }
    return { waitMs };
  }

  async function sendRequest(entry) {
    const headers = {
      'Idempotency-Key': entry.isRepeatable ? undefined : entry.id,
      'X-Couple-Id': entry.coupleId,
    };
    if (entry.photoId) await photos.uploadPhoto(entry.photoId);
    try {
      return await api.request({ ...entry.request, headers });
    } catch (error) {
      const isAlreadyDeleted = entry.request.method === 'DELETE' && error.status === 404;
      if (isAlreadyDeleted) return null;
      throw error;
    }
  }

  async function deliver(entry) {
    try {
      const answer = await sendRequest(entry);
      // The response to an entry that was discarded meanwhile must not enter the cache.
      if (isClosed || !store.getState().waiting.some(({ id }) => id === entry.id)) return;
      await onSent(entry, answer);
      await entries.markSent(entry);
    } catch (error) {
      if (isClosed) return;
      if (!error.isFinal) throw error;
      await entries.markRefused(entry, error);
      onRefused(entry);
    }
  }

  async function setBack(entry) {
    store.setState({ isStalled: true });
    const { failures, strikes } = setbacks.get(entry.id) ?? { failures: 0, strikes: 0 };
    const isOwnFault = await api.isServerUp();
    setbacks.set(entry.id, {
      failures: failures + 1,
      strikes: strikes + Number(isOwnFault),
      retryAt: Date.now() + Math.min(SECOND_MS * 2 ** failures, LONGEST_REST_MS),
    });
  }

  async function run() {
    clearTimeout(retryTimer);
    while (!isClosed) {
      const { entry, waitMs } = nextUp();
      if (!entry) {
        if (waitMs < Infinity) retryTimer = setTimeout(flush, waitMs);
        return;
      }
      await deliver(entry).then(
        () => setbacks.delete(entry.id),
        () => setBack(entry),
      );
      store.setState({ isStalled: setbacks.size > 0 });
    }
  }

  /** Sends all that is due, and resolves when the rest has to wait. */
  const flush = () => oneRunAtATime(run);

  return {
    store,
    flush,
    markTold: entries.markTold,
    discard: entries.discard,

    async discardWhere(isDiscarded) {
      for (const { id } of store.getState().waiting.filter(isDiscarded)) setbacks.delete(id);
      await entries.discardWhere(isDiscarded);
      store.setState({ isStalled: setbacks.size > 0 });
    },

    /** Resolves once the write is stored. */
    async add(write) {
      await entries.add(write);
      flush();
    },

    /** For when the connection has come back: ends every rest and sends from the top. */
    retryNow: () =>
      oneRunAtATime(() => {
        setbacks.forEach((setback) => (setback.retryAt = 0));
        return run();
      }),

    close() {
      isClosed = true;
      clearTimeout(retryTimer);
    },
  };
}
