import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { itemsOf, pagedQuery } from '@kissmile/mobile-app/services/pages.js';
import { openQueryCache } from '@kissmile/mobile-app/services/queryCache.js';
import { createStorage } from '@kissmile/mobile-app/services/storage.js';
import { QueryObserver } from '@tanstack/react-query';
import { createStandInStorage } from '../../dev/phone/storage.js';

const createDiskStorage = (disk) =>
  createStorage(createStandInStorage(disk, { isAlive: () => true }).storage);

describe('the stored cache', () => {
  it('stays under 1.5 MB by dropping the oldest rows that Home does not need', async (t) => {
    t.mock.timers.enable({ apis: ['Date'] });
    const disk = new Map();
    const storage = createDiskStorage(disk);
    const cache = await openQueryCache(storage);
    const meta = { isEssential: true };
    await cache.client.fetchQuery({ queryKey: ['me'], queryFn: () => 'Ana', meta });
    for (let ride = 0; ride < 40; ride++) {
      t.mock.timers.tick(1000);
      await cache.put(['routes', ride], 'ü'.repeat(50_000));
    }

    assert.ok(Buffer.byteLength([...disk.values()].join('')) <= 1.5e6);
    const { client } = await openQueryCache(storage);
    assert.equal(client.getQueryData(['me']), 'Ana');
    assert.equal(client.getQueryData(['routes', 39]).length, 50_000);
    assert.equal(client.getQueryData(['routes', 0]), undefined);
  });
});

describe('a scheduled refresh', () => {
  async function openObservedCache(t) {
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const cache = await openQueryCache(createDiskStorage(new Map()));
    const query = { queryKey: ['tasks'], queryFn: t.mock.fn(() => 'fetched') };
    await cache.put(query.queryKey, 'written');
    t.after(new QueryObserver(cache.client, query).subscribe(() => {}));

    async function countFetchesAfterDelay() {
      t.mock.timers.tick(1000);
      await flushPromises();
      return query.queryFn.mock.callCount();
    }
    return { cache, query, countFetchesAfterDelay };
  }

  it('fetches once for a write and the live message about it', async (t) => {
    const { cache, countFetchesAfterDelay } = await openObservedCache(t);
    cache.scheduleRefresh('tasks');
    cache.refreshUnlessScheduled('tasks');
    assert.equal(await countFetchesAfterDelay(), 1);
  });

  it('does not absorb a live message that comes after it has run', async (t) => {
    const { cache, countFetchesAfterDelay } = await openObservedCache(t);
    cache.scheduleRefresh('tasks');
    t.mock.timers.tick(1000);
    cache.refreshUnlessScheduled('tasks');
    assert.equal(await countFetchesAfterDelay(), 2);
  });

  it("lets a background task's prefetch run without the timer", async (t) => {
    const { cache, query } = await openObservedCache(t);
    cache.scheduleRefresh('tasks');
    await cache.client.prefetchQuery(query);
    assert.equal(cache.client.getQueryData(query.queryKey), 'fetched');
  });
});

describe('dropping the later pages of a list', () => {
  it('keeps a refresh that was waiting for an observer', async () => {
    const cache = await openQueryCache(createDiskStorage(new Map()));
    const query = pagedQuery(['wish-items'], () => ({ items: ['tea'] }));
    await cache.put(query.queryKey, { pages: [{ items: [] }], pageParams: [null] });
    await cache.refresh('wish-items');
    cache.dropLaterPages(query.queryKey);
    assert.deepEqual(itemsOf(await cache.client.fetchInfiniteQuery(query)), ['tea']);
  });
});
