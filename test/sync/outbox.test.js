import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createApiClient } from '@kissmile/mobile-app/services/apiClient.js';
import { openOutbox } from '@kissmile/mobile-app/services/outbox.js';
import { createStorage } from '@kissmile/mobile-app/services/storage.js';
import { createStandInStorage } from '../../dev/phone/storage.js';

const SAVED = { status: 200, data: {} };
const refusal = (status) => ({ status, data: { code: 'no', message: `Refused with ${status}` } });
const never = ({ signal }) => new Promise((resolve, reject) => (signal.onabort = reject));

/** An outbox on fake timers whose server is `answer`. `tries` lists "second url" for each write. */
async function openWithServer(t, answer, disk = new Map()) {
  t.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
  const tries = [];
  async function httpAdapter(config) {
    if (config.url !== '/health') tries.push(`${Date.now() / 1000} ${config.url}`);
    return { ...(await answer(config)) };
  }
  const outbox = await openOutbox({
    api: createApiClient({ device: { network: { httpAdapter } }, connection: { setState() {} } }),
    storage: createStorage(createStandInStorage(disk, { isAlive: () => true }).storage),
    onSent() {},
    onRefused() {},
  });
  return {
    ...outbox,
    tries,
    state: outbox.store.getState,
    queue: (url, lane, extra) =>
      outbox.add({ lanes: [lane], request: { method: 'POST', url }, ...extra }),
    async wait(seconds) {
      await nextTurn();
      for (let second = 0; second < seconds; second++) {
        t.mock.timers.tick(1000);
        await nextTurn();
      }
    },
  };
}

describe('the outbox', () => {
  const SETBACKS = {
    'a 429': refusal(429),
    'a 500': refusal(500),
    'a 503': refusal(503),
    "a proxy's 404 page": { status: 404, data: '<h1>Not found</h1>' },
    "a Wi-Fi portal's 200 page": { status: 200, data: '<h1>Log in to the Wi-Fi</h1>' },
  };
  for (const [name, setback] of Object.entries(SETBACKS)) {
    it(`retries ${name} with back-off, under one key`, async (t) => {
      const keys = new Set();
      const outbox = await openWithServer(t, ({ url, headers }) => {
        if (url === '/a') keys.add(headers['Idempotency-Key']);
        return Date.now() < 90_000 ? setback : SAVED;
      });
      await outbox.queue('/a', 'a');
      const [{ id }] = outbox.state().waiting;
      await outbox.wait(200);

      assert.deepEqual(
        outbox.tries,
        [0, 1, 3, 7, 15, 31, 61, 91].map((second) => `${second} /a`),
      );
      assert.deepEqual([...keys], [id]);
      assert.deepEqual(outbox.state(), { waiting: [], refused: [], isStalled: false });
    });
  }

  it('gives a call up after 10 seconds', async (t) => {
    const outbox = await openWithServer(t, never);
    await outbox.queue('/a', 'a');
    await outbox.wait(9);
    assert.equal(outbox.state().isStalled, false);
    await outbox.wait(1);
    assert.equal(outbox.state().isStalled, true);
  });

  it('keeps all writes in order through an outage', async (t) => {
    const outbox = await openWithServer(t, () => (Date.now() < 90_000 ? refusal(503) : SAVED));
    await outbox.queue('/a', 'a');
    await outbox.queue('/b', 'b');
    await outbox.wait(100);
    assert.deepEqual(outbox.tries.slice(-3), ['61 /a', '91 /a', '91 /b']);
    assert.equal(outbox.tries.length, 9);
  });

  it('lets a write that keeps failing hold up only its own row', async (t) => {
    const outbox = await openWithServer(t, ({ url }) =>
      url === '/a1' && Date.now() < 10_000 ? refusal(500) : SAVED,
    );
    await outbox.queue('/a1', 'a');
    await outbox.queue('/a2', 'a');
    await outbox.queue('/b', 'b');
    await outbox.wait(20);
    assert.equal(outbox.tries.join(), '0 /a1,1 /a1,3 /a1,3 /b,7 /a1,15 /a1,15 /a2');
  });

  it('sets a refused write aside with its reason and text, and goes on', async (t) => {
    const outbox = await openWithServer(t, ({ url }) => (url === '/good' ? SAVED : refusal(409)));
    await outbox.queue('/typed', 'a', { typed: { text: 'By the clock' } });
    await outbox.queue('/tapped', 'a');
    await outbox.queue('/good', 'a');
    await outbox.wait(60);
    assert.deepEqual(outbox.tries, ['0 /typed', '0 /tapped', '0 /good']);

    for (const { id } of outbox.state().refused) await outbox.markTold(id);
    assert.deepEqual(
      outbox.state().refused.map(({ typed, refusal: { message } }) => [typed.text, message]),
      [['By the clock', 'Refused with 409']],
    );
  });

  it('neither shows nor sends a write that it could not store', async (t) => {
    const fullDisk = Object.assign(new Map(), { set: () => assert.fail('Disk full') });
    const outbox = await openWithServer(t, () => SAVED, fullDisk);
    await assert.rejects(outbox.queue('/a', 'a'), /Disk full/);
    await outbox.wait(5);
    assert.deepEqual([outbox.state().waiting, outbox.tries], [[], []]);
  });
});
