import { toInstant } from '@kissmile/core';
import pLimit from 'p-limit';
import { v4 as newId } from 'uuid';
import { createStore } from 'zustand/vanilla';

// Stored entries must open in every later release. docs/offline.md describes them.
const FORMAT = 1;

/** The outbox's contents. Each entry has a key of its own, and is stored before it is shown. */
export async function openOutboxEntries(storage) {
  const inTurn = pLimit(1);
  const stored = (await storage.readAll()).sort((a, b) => a.position - b.position);
  const entries = new Map(stored.map((entry) => [entry.id, entry]));
  let lastPosition = stored.at(-1)?.position ?? 0;

  const snapshot = () => ({
    waiting: [...entries.values()].filter((entry) => !entry.refusal),
    refused: [...entries.values()].filter((entry) => entry.refusal),
  });
  const store = createStore(() => ({ ...snapshot(), isStalled: false }));

  async function save(entry) {
    await storage.write(entry.id, entry);
    entries.set(entry.id, entry);
    store.setState(snapshot());
  }

  async function remove(id) {
    await storage.remove(id);
    entries.delete(id);
    store.setState(snapshot());
  }

  return {
    store,

    /** `mergeWith(lastEntry)` may return data that lets the last entry carry this write too. */
    add: ({ mergeWith, ...write }) =>
      inTurn(() => {
        const last = store.getState().waiting.at(-1);
        const data = last && mergeWith?.(last);
        if (data) return save({ ...last, request: { ...last.request, data } });
        return save({
          ...write,
          format: FORMAT,
          id: newId(),
          position: ++lastPosition,
          queuedAt: toInstant(Date.now()),
        });
      }),

    // An entry that was merged into while on its way holds more than was sent, so it stays.
    markSent: (entry) => inTurn(() => entries.get(entry.id) === entry && remove(entry.id)),

    markRefused: (entry, { code, message }) =>
      inTurn(() => {
        const wasDiscarded = !entries.has(entry.id);
        if (entry.isQuiet || wasDiscarded) return remove(entry.id);
        return save({ ...entry, refusal: { code, message } });
      }),

    /** Once the person has been told, a refused entry stays only for the sake of what they typed. */
    markTold: (id) =>
      inTurn(() => {
        const entry = entries.get(id);
        return entry?.typed ? save({ ...entry, isTold: true }) : remove(id);
      }),

    discard: (id) => inTurn(() => remove(id)),

    discardWhere: (isDiscarded) =>
      inTurn(async () => {
        for (const { id } of [...entries.values()].filter(isDiscarded)) await remove(id);
      }),
  };
}
