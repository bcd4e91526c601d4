import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { after, describe, it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@kissmile/core';
import getPort from 'get-port';
import { apiUser } from '../../dev/server/api-user.js';
import { sendDueBottle, waitForBottles } from '../support/bottles.js';
import { queryDatabase } from '../support/database.js';
import { eventually as waitUntil } from '../support/eventually.js';
import { neverAnswer, startFakeService } from '../support/fake-service.js';
import { assertRefused } from '../support/refusals.js';
import { clock, newCouple, newEmail, stackForSuite } from '../support/stack.js';

// One such delay is within the delivery timeout, and two exceed the phone's request timeout.
const SLOW_REPLY_MS = 6 * SECOND_MS;

/** Starts a mail server whose reply to EHLO never ends, which no inactivity timeout detects. */
async function startHangingMailServer() {
  const server = createServer((socket) => {
    socket.write('220 Ready\r\n');
    const timer = setInterval(() => socket.write('250-Wait\r\n'), SECOND_MS);
    socket.on('error', () => socket.destroy()).on('close', () => clearInterval(timer));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `smtp://127.0.0.1:${server.address().port}`, close: () => server.close() };
}

const mailServer = await startHangingMailServer();
const gateway = await startFakeService();
const relay = await startFakeService(neverAnswer);
const closedPort = await getPort();

describe('signing in while a sender hangs', { concurrency: true }, () => {
  const stack = stackForSuite({
    inMemory: true,
    env: { SMTP_URL: mailServer.url, SMS_GATEWAY_URL: `${gateway.url}/?to={to}&text={text}` },
  });
  after(mailServer.close);
  after(gateway.close);

  const requestCode = (address) => apiUser(stack).send('POST', '/auth/code', address);

  it('applies one timeout to the whole SMTP exchange', { timeout: MINUTE_MS }, () =>
    assertRefused(requestCode({ email: newEmail() }), 503, /e-mail could not be sent/),
  );

  it('applies one timeout to both calls to a busy SMS gateway', () => {
    const responses = [
      [503, 'Try later'],
      [202, '0: Accepted for delivery'],
    ];
    gateway.answer = () => sleep(SLOW_REPLY_MS, responses.shift());
    return assertRefused(requestCode({ phone: '+447400123456' }), 503, /text could not be sent/);
  });
});

/** Returns a couple with `pushCount` pushes to Ben that are due. */
async function createCoupleWithDuePushes(stack, pushCount) {
  const couple = await newCouple(stack);
  await couple.ben.put('/push-token', { token: 'bens-phone', platform: 'ios' });
  await Promise.all(
    Array.from({ length: pushCount }, () =>
      couple.ana.post('/cards', { kind: 'thanks', body: 'Thanks' }),
    ),
  );
  clock.advance(5 * SECOND_MS);
  return couple;
}

describe('a push relay that hangs', () => {
  after(relay.close);
  const stack = stackForSuite({ env: { PUSH_RELAY_URL: relay.url } });

  it('delays no other job and no rate-limited call', async () => {
    // At 7 s each, these occupy eight workers for longer than `waitUntil` waits.
    const { ana, ben } = await createCoupleWithDuePushes(stack, 120);
    await waitUntil(() => assert.ok(relay.calls.length >= 8));
    await ana.post('/notify', { userId: ben.id, payload: { kind: 'outside' } });
    await waitForBottles(ben, [await sendDueBottle(ana)]);
  });
});

describe('a push relay that refuses connections', () => {
  const stack = stackForSuite({ env: { PUSH_RELAY_URL: `http://127.0.0.1:${closedPort}` } });

  it('leaves the notification undelivered, for the app to fetch', async () => {
    const { ben } = await createCoupleWithDuePushes(stack, 1);
    const errorsQuery =
      "SELECT last_error FROM graphile_worker.jobs WHERE task_identifier = 'push'";
    await waitUntil(async () =>
      assert.deepEqual(await queryDatabase(stack, errorsQuery), [
        { last_error: 'Push relay unreachable: ECONNREFUSED' },
      ]),
    );
    assert.equal((await ben.get('/notifications')).items[0].deliveredAt, null);
  });
});
