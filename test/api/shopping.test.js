import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertRefused } from '../support/refusals.js';
import { coinAmounts, notificationKinds, PICKUP, step, tryStep } from '../support/rides.js';
import { requestPurchase, SHOPPING_REQUEST } from '../support/shopping.js';
import { newCouple, stackForSuite } from '../support/stack.js';

describe('a shopping request', () => {
  const stack = stackForSuite();

  async function createRequest(fields) {
    const couple = await newCouple(stack);
    return { ...couple, task: await requestPurchase(couple.ana, fields) };
  }

  it('reaches the partner with all of its fields', async () => {
    const { ben, task } = await createRequest();
    const { kind, category, item, qty, budget, currency } = await ben.get(`/tasks/${task.id}`);
    assert.deepEqual({ kind, category, item, qty, budget, currency }, SHOPPING_REQUEST);
  });

  it('needs only a category and an item', async () => {
    const { ana } = await newCouple(stack);
    const task = await ana.post('/tasks', { kind: 'shopping', category: ' Snacks', item: 'Nuts' });
    assert.deepEqual(
      [task.category, task.qty, task.budget, task.photoUrl],
      ['snacks', 1, null, null],
    );
  });

  it('notifies the other partner of each step', async () => {
    const { ana, ben, task } = await createRequest();
    await step(ana, task, 'edit', { qty: 3 });
    await step(ben, task, 'accept');
    await step(ben, task, 'buy');
    await step(ben, await requestPurchase(ana), 'decline');
    await step(ana, await requestPurchase(ana), 'cancel');

    assert.deepEqual(await notificationKinds(ana), [
      'shopping_accepted',
      'shopping_bought',
      'shopping_declined',
    ]);
    assert.deepEqual(await notificationKinds(ben), [
      'shopping_requested',
      'shopping_edited',
      'shopping_requested',
      'shopping_requested',
      'shopping_cancelled',
    ]);
  });

  it('can be bought without being accepted', async () => {
    const { ben, task } = await createRequest();
    const { state, coins } = await step(ben, task, 'buy');
    assert.deepEqual([state, coins], ['bought', 5]);
  });

  it('pays 5 coins once for ten concurrent Bought calls', async () => {
    const { ben, task } = await createRequest();
    await Promise.all(Array.from({ length: 10 }, () => tryStep(ben, task, 'buy')));
    assert.deepEqual(await coinAmounts(ben), [5]);
  });

  it('ignores coins that the client sends', async () => {
    const { ben, task } = await createRequest({ coins: 99 });
    await step(ben, task, 'buy', { coins: 99 });
    assert.equal((await ben.get('/coins')).balance, 5);
  });

  it('adds no medal progress', async () => {
    const { ben, task } = await createRequest();
    await step(ben, task, 'buy');
    assert.deepEqual(
      (await ben.get('/medals')).items.map(({ progress }) => progress),
      [0, 0, 0, 0],
    );
  });

  it('cannot be bought by its requester', async () => {
    const { ana, task } = await createRequest();
    await assertRefused(tryStep(ana, task, 'buy'), 403, /Only the person who was asked/);
  });

  it('cannot be bought once it is cancelled', async () => {
    const { ana, ben, task } = await createRequest();
    await step(ana, task, 'cancel');
    await assertRefused(tryStep(ben, task, 'buy'), 409, /Already cancelled/);
  });

  it('cannot be cancelled once it is bought', async () => {
    const { ana, ben, task } = await createRequest();
    await step(ben, task, 'buy');
    await assertRefused(tryStep(ana, task, 'cancel'), 409, /Already bought/);
  });

  it('keeps the fields that an edit leaves out', async () => {
    const { ana, task } = await createRequest();
    const edited = await step(ana, task, 'edit', { item: 'Soy milk' });
    assert.deepEqual(edited, { ...task, item: 'Soy milk', version: 2 });
  });

  it('refuses the actions, fields and routes of a pick-up', async () => {
    const { ana, ben, task } = await createRequest();
    const responses = [
      tryStep(ben, task, 'start'),
      tryStep(ana, task, 'edit', { note: 'Hurry' }),
      ben.send('POST', `/routes/${task.id}/points`, { points: [] }),
      ben.send('GET', `/routes/${task.id}/points`),
    ];
    for (const response of responses) await assertRefused(response, 422, /kind "shopping"/);
  });

  it('is the only kind of task that can be bought', async () => {
    const { ana, ben } = await newCouple(stack);
    await assertRefused(tryStep(ben, await ana.post('/tasks', PICKUP), 'buy'), 422, /"pickup"/);
  });

  it('stores "12,50", "12.50" and 12.5 as the same budget', async () => {
    const { ana } = await newCouple(stack);
    for (const budget of ['12,50', '12.50', 12.5]) {
      const { id } = await requestPurchase(ana, { budget });
      assert.equal((await ana.get(`/tasks/${id}`)).budget, '12.50');
    }
  });

  it('says why a budget is ambiguous', async () => {
    const { ana } = await newCouple(stack);
    const response = ana.send('POST', '/tasks', { ...SHOPPING_REQUEST, budget: '1,250' });
    await assertRefused(response, 400, /^budget: .*thousands or decimals/);
  });
});
