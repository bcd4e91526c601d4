import { keepFirstPage } from './pages.js';

// Android gives the app 6 MB in all and cannot read a row over 2 MB. The rest is the outbox's.
const BUDGET_BYTES = 1_500_000;

const sizeOf = (record) => new TextEncoder().encode(JSON.stringify(record)).length;

/**
 * Keeps queries on the phone, one a key, within a budget. Those longest unchanged go first, and
 * those with `meta.isEssential` last.
 */
export async function openStoredQueries(storage) {
  const queries = await storage.readAll();
  const index = new Map(
    queries.map((record) => [record.hash, { ...record, bytes: sizeOf(record) }]),
  );
  let lastWrite;

  function overBudget() {
    const byWorth = [...index.values()].sort(
      (a, b) => b.isEssential - a.isEssential || b.updatedAt - a.updatedAt,
    );
    let room = BUDGET_BYTES;
    return byWorth.filter(({ bytes }) => {
      if (bytes > room) return true;
      room -= bytes;
      return false;
    });
  }

  function save({ queryHash: hash, queryKey, meta, state }) {
    const isEssential = Boolean(meta?.isEssential ?? index.get(hash)?.isEssential);
    if (index.get(hash)?.data === state.data && index.get(hash).isEssential === isEssential) return;
    const record = {
      hash,
      queryKey,
      isEssential,
      updatedAt: state.dataUpdatedAt,
      data: keepFirstPage(state.data),
    };
    index.set(hash, { ...record, data: state.data, bytes: sizeOf(record) });

    const changes = overBudget().map(
      (evicted) => index.delete(evicted.hash) && storage.remove(evicted.hash),
    );
    if (index.has(hash)) changes.push(storage.write(hash, record));
    // The server still has these rows, so a full disk costs only the offline copy.
    lastWrite = Promise.all(changes).catch(() => index.delete(hash));
  }

  function removeQuery({ queryHash }) {
    index.delete(queryHash);
    return storage.remove(queryHash);
  }

  return { queries, save, removeQuery, settled: () => lastWrite };
}
