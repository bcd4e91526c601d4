import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { openQueryCache } from '@kissmile/mobile-app/services/queryCache.js';
import { createStorage } from '@kissmile/mobile-app/services/storage.js';
import { createStandInStorage } from '../../dev/phone/storage.js';

describe('the stored cache', () => {
  it('stays under 1.5 MB by dropping the oldest rows that Home does not need', async (t) => {
    t.mock.timers.enable({ apis: ['Date'] });
    const disk = new Map();
    const storage = createStorage(createStandInStorage(disk, { isAlive: () => true }).storage);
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
