import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { assertRefused } from '../support/refusals.js';
import { newCouple, stackForSuite } from '../support/stack.js';

describe('PATCH /couple', () => {
  const stack = stackForSuite();

  it("changes the partner's copy of the couple", async () => {
    const { ana, ben, couple } = await newCouple(stack);
    await ana.patch('/couple', { themeColor: ' #2570d4', startDate: '2024-02-29' });
    const expected = { ...couple, themeColor: '#2570D4', startDate: '2024-02-29' };
    assert.deepEqual((await ben.get('/me')).couple, expected);
  });

  it('keeps both of two pet names that are set concurrently', async () => {
    const { ana, ben } = await newCouple(stack);
    await Promise.all([
      ana.patch('/couple', { petNames: { [ben.id]: 'Bear' } }),
      ben.patch('/couple', { petNames: { [ana.id]: 'Bunny' } }),
    ]);
    const { petNames } = (await ana.get('/me')).couple;
    assert.deepEqual(petNames, { [ana.id]: 'Bunny', [ben.id]: 'Bear' });
  });

  it('adds a missing variation selector to an emoji', async () => {
    const { ana } = await newCouple(stack);
    const { carEmoji } = await ana.patch('/couple', { carEmoji: { [ana.id]: '\u{1F3CE}' } });
    assert.equal(carEmoji[ana.id], '\u{1F3CE}\uFE0F');
  });

  it('refuses a car that is not exactly one emoji', async () => {
    const { ana } = await newCouple(stack);
    for (const text of ['', 'car', '🚗🚗']) {
      const response = ana.send('PATCH', '/couple', { carEmoji: { [ana.id]: text } });
      await assertRefused(response, 400, /one emoji/);
    }
  });

  it('refuses a key that is not a member id', async () => {
    const { ana } = await newCouple(stack);
    const response = ana.send('PATCH', '/couple', { petNames: { [randomUUID()]: 'Bear' } });
    await assertRefused(response, 422, /ids of the two partners/);
  });

  it('refuses more keys than there are members, before it checks any of them', async () => {
    const { ana } = await newCouple(stack);
    const response = ana.send('PATCH', '/couple', { petNames: { a: '', b: '', c: '' } });
    await assertRefused(response, 422, /ids of the two partners/);
  });

  it('refuses a start date in the future', async () => {
    const { ana } = await newCouple(stack);
    await assertRefused(ana.send('PATCH', '/couple', { startDate: '2027-03-11' }), 422, /future/);
  });
});
