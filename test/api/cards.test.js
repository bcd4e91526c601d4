import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { deliverCard } from '@kissmile/backend/src/modules/cards/index.js';
import { HOUR_MS, millisBetween, MINUTE_MS } from '@kissmile/core';
import { apiUser } from '../../dev/server/api-user.js';
import { startStack } from '../../dev/server/stack.js';
import { eventually as waitUntil } from '../support/eventually.js';
import { listenAs } from '../support/live.js';
import { assertRefused } from '../support/refusals.js';
import { notificationKinds } from '../support/rides.js';
import { clock, newCouple, stackForSuite } from '../support/stack.js';

const THANKS = { kind: 'thanks', body: 'For everything', sticker: '💋' };
const BOTTLE = { kind: 'bottle', body: 'Guess who' };
const VALENTINE = { kind: 'holiday', occasion: 'valentines', body: 'Be mine' };

const stack = stackForSuite();

describe('a thank-you card', () => {
  it("is in the partner's inbox at once, unread", async () => {
    const { ana, ben } = await newCouple(stack);
    const card = await ana.post('/cards', THANKS);
    assert.deepEqual(await ben.get('/cards?box=inbox'), {
      items: [card],
      nextCursor: null,
      unreadCount: 1,
    });
  });

  it('shows its sender that it was read', async () => {
    const { ana, ben } = await newCouple(stack);
    const { id } = await ana.post('/cards', THANKS);
    await ben.patch(`/cards/${id}`, { read: true });
    assert.ok((await ana.get('/cards?box=sent')).items[0].readAt);
  });

  it('cannot be marked as read by its sender', async () => {
    const { ana } = await newCouple(stack);
    const { id } = await ana.post('/cards', THANKS);
    await assertRefused(ana.send('PATCH', `/cards/${id}`, { read: true }), 403, /received/);
  });

  it('is limited to 500 code points', async () => {
    const { ana } = await newCouple(stack);
    const sendBody = (body) => ana.send('POST', '/cards', { ...THANKS, body });
    assert.equal((await sendBody('💋'.repeat(500))).status, 201);
    await assertRefused(sendBody('💋'.repeat(501)), 400, /500 characters/);
  });
});

describe('a drift bottle', () => {
  /** Returns the response to every GET route without a row id, and to each route for `card`. */
  async function readAllRoutes(user, card) {
    const listPaths = Object.entries(stack.app.swagger().paths)
      .filter(([path, operations]) => operations.get && !path.includes('{'))
      .map(([path]) => path);
    const responses = {};
    for (const path of [...listPaths, '/cards?box=sent', `/cards/${card.id}`])
      responses[path] = (await user.send('GET', path)).body;
    responses.markRead = (await user.send('PATCH', `/cards/${card.id}`, { read: true })).body;
    // These fields of the export repeat GET /me or the clock.
    const { partner, couple, exportedAt, ...exportedRows } = responses['/export'];
    return { ...responses, '/export': exportedRows };
  }

  const waitForDelivery = (user) =>
    waitUntil(async () => assert.deepEqual(await notificationKinds(user), ['card_bottle']));

  it('is due 6 hours after it is sent', async () => {
    const { ana } = await newCouple(stack);
    const { sentAt, deliverAt } = await ana.post('/cards', BOTTLE);
    assert.equal(millisBetween(sentAt, deliverAt), 6 * HOUR_MS);
  });

  it('counts its delay from the tap if it waited offline', async () => {
    const { ana } = await newCouple(stack);
    const { deliverAt } = await ana.post('/cards', { ...BOTTLE, at: '2027-03-10T10:00:00Z' });
    assert.equal(deliverAt, '2027-03-10T16:00:00.000Z');
  });

  it('changes no response to its recipient before it is due', async () => {
    const { ana, ben } = await newCouple(stack);
    const bottle = { ...BOTTLE, id: crypto.randomUUID() };
    const responsesWithoutBottle = await readAllRoutes(ben, bottle);
    await ana.post('/cards', bottle);
    clock.advance(6 * HOUR_MS - 5 * MINUTE_MS);
    assert.deepEqual(await readAllRoutes(ben, bottle), responsesWithoutBottle);
  });

  it('causes no live message to its recipient before it is due', async () => {
    const { ana, ben } = await newCouple(stack);
    const { messages } = await listenAs(stack, ben);
    await ana.post('/cards', BOTTLE);
    // Live messages arrive in order, so this one proves that none is still on its way.
    await ana.post('/wish-items', { text: 'tea' });
    await waitUntil(() =>
      assert.deepEqual(messages, [{ type: 'changed', resources: ['wish-items'] }]),
    );
  });

  it('names its sender in no response, live message or push after it is due', async () => {
    const { ana, ben } = await newCouple(stack);
    await ben.put('/push-token', { token: ben.id, platform: 'ios' });
    const { messages } = await listenAs(stack, ben);
    const card = await ana.post('/cards', BOTTLE);
    clock.advance(6 * HOUR_MS);
    const findPush = () => stack.catchers.pushes.find(({ tokens }) => tokens.includes(ben.id));
    await waitUntil(() => assert.ok(findPush()));

    // GET /me names the partner whether or not there is a bottle.
    const { '/me': account, ...responses } = await readAllRoutes(ben, card);
    const received = JSON.stringify([responses, messages, findPush()]);
    assert.match(received, /Guess who/);
    assert.doesNotMatch(received, new RegExp(`${ana.id}|Ana`));
  });

  it('is delivered by a server that was down at the due time', async () => {
    const { ana, ben } = await newCouple(stack);
    await ana.post('/cards', BOTTLE);
    await stack.close();
    clock.advance(9 * HOUR_MS);
    Object.assign(stack, await startStack(stack.options));
    await waitForDelivery(apiUser(stack, ben.token));
  });

  it('notifies once however often its job runs', async () => {
    const { ana, ben } = await newCouple(stack);
    const { id } = await ana.post('/cards', BOTTLE);
    clock.advance(6 * HOUR_MS);
    const runJob = () => stack.store.transaction((db) => deliverCard(db, id));
    await Promise.all([runJob(), runJob(), runJob()]);
    assert.deepEqual(await notificationKinds(ben), ['card_bottle']);
  });
});

describe('a holiday card', () => {
  async function sendAt(time, fields, timeZone = 'UTC') {
    clock.set(time);
    const { ana } = await newCouple(stack);
    await ana.patch('/me', { timeZone });
    return ana.send('POST', '/cards', { ...VALENTINE, ...fields });
  }

  it('is refused outside its window, with the date on which the next opens', async () => {
    await assertRefused(sendAt('2027-02-01T12:00Z'), 422, /February 11, 2027/);
  });

  it("is judged in the sender's zone", async () => {
    assert.equal((await sendAt('2027-02-10T16:00Z', {}, 'Asia/Tokyo')).status, 201);
    assert.equal((await sendAt('2027-02-10T16:00Z', {}, 'America/Los_Angeles')).status, 422);
  });

  it('is refused for an occasion other than the open one', async () => {
    assert.equal((await sendAt('2027-02-12T12:00Z', { occasion: 'anniversary' })).status, 422);
  });

  it('counts from its tap if it waited offline', async () => {
    assert.equal((await sendAt('2027-02-16T12:00Z', { at: '2027-02-14T23:00:00Z' })).status, 201);
  });

  it('cannot be backdated by more than a week, or postdated', async () => {
    for (const time of ['2027-02-23T12:00Z', '2027-02-09T12:00Z'])
      assert.equal((await sendAt(time, { at: '2027-02-14T23:00:00Z' })).status, 422);
  });

  it("carries its anniversary event's title", async () => {
    const { ana } = await newCouple(stack);
    const { id } = await ana.post('/events', {
      title: 'First kiss',
      type: 'anniversary',
      startAt: '2027-03-12',
    });
    const card = await ana.post('/cards', { ...VALENTINE, occasion: `event:${id}` });
    assert.equal(card.occasionTitle, 'First kiss');
  });
});
