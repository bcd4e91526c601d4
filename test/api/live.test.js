import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { pairUp } from '../../dev/server/api-user.js';
import { startStack } from '../../dev/server/stack.js';
import { BAD_JSON_TEXTS, BAD_VALUES } from '../support/bad-values.js';
import { eventually } from '../support/eventually.js';
import { listenAs, openSocket } from '../support/live.js';
import { PICKUP } from '../support/rides.js';
import { newCouple, newPerson, stackForSuite } from '../support/stack.js';

describe('the live connection', () => {
  const stack = stackForSuite();
  const gist = ({ messages }) =>
    messages.map(({ resources, notification }) => notification?.kind ?? resources.join());

  it('tells the waiting partner of the pairing', async () => {
    const ben = await newPerson(stack);
    const his = await listenAs(stack, ben);
    await pairUp(await newPerson(stack), ben);
    await eventually(() => assert.deepEqual(gist(his), ['me']));
  });

  it('tells both of a change, notifies only the partner, and tells no one else', async () => {
    const { ana, ben } = await newCouple(stack);
    const stranger = await newPerson(stack);
    const connections = await Promise.all(
      [ana, ben, stranger].map((person) => listenAs(stack, person)),
    );
    await ana.post('/tasks', PICKUP);
    await stranger.patch('/me', { nickname: 'Last in line' });
    await eventually(() =>
      assert.deepEqual(connections.map(gist), [['tasks'], ['tasks', 'pickup_requested'], ['me']]),
    );
  });

  it('crosses from one server to another on the same database', async (context) => {
    const second = await startStack(stack.options);
    context.after(second.close);
    const { ana, ben } = await newCouple(stack);
    const his = await listenAs(second, ben);
    await ana.post('/tasks', PICKUP);
    await eventually(() => assert.deepEqual(gist(his), ['tasks', 'pickup_requested']));
  });

  it('closes on a bad greeting, and on sign-out', async () => {
    assert.equal(await (await openSocket(stack, '{"token":"made-up"}')).closeCode, 4401);
    assert.equal(await (await openSocket(stack, 'not json')).closeCode, 1008);
    const pat = await newPerson(stack);
    const connection = await listenAs(stack, pat);
    await pat.post('/auth/sign-out');
    assert.equal(await connection.closeCode, 4401);
  });

  it('closes on a sign-out during its greeting', async (t) => {
    const pat = await newPerson(stack);
    const { findSessionUser } = stack.store.auth;
    async function findThenSignOut(...values) {
      const caller = await findSessionUser(...values);
      await stack.store.auth.deleteSessionsOf(pat.id);
      return caller;
    }
    t.mock.method(stack.store.auth, 'findSessionUser', findThenSignOut);
    const { closeCode } = await openSocket(stack, JSON.stringify({ token: pat.token }));
    assert.equal(await closeCode, 4401);
  });

  it('admits no greeting that holds a bad value', async () => {
    const greetings = [
      ...BAD_JSON_TEXTS,
      ...BAD_VALUES.flatMap((value) => [[value], { token: value }]).map((value) =>
        JSON.stringify(value),
      ),
      'null',
      Buffer.from([0xff, 0x00]),
    ];
    for (const greeting of greetings) {
      const { messages, closeCode } = await openSocket(stack, greeting);
      assert.ok([1006, 1008, 1009, 4401].includes(await closeCode));
      assert.deepEqual(messages, []);
    }
  });

  it('answers any short message after the greeting as a ping', async () => {
    const { socket, messages } = await listenAs(stack, await newPerson(stack));
    const badMessages = ['', '{', '\0', Buffer.from([0xff])];
    badMessages.forEach((message) => socket.send(message));
    await eventually(() =>
      assert.deepEqual(
        messages,
        badMessages.map(() => ({ type: 'pong' })),
      ),
    );
  });

  for (const [description, data, expectedCode] of [
    ['over 1 KB', 'x'.repeat(1025), 1009],
    ['that is not UTF-8', Buffer.from([0xff]), 1007],
  ]) {
    it(`closes on a text message ${description}`, async () => {
      const { socket, closeCode } = await listenAs(stack, await newPerson(stack));
      socket.send(data, { binary: false });
      assert.equal(await closeCode, expectedCode);
    });
  }
});
