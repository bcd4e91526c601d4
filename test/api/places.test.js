import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertRefused } from '../support/refusals.js';
import { newCouple, newPerson, stackForSuite } from '../support/stack.js';

const HOME = { label: 'Home', lat: 45, lng: 10 };

describe('saved places', () => {
  const stack = stackForSuite();

  it('replace one with the same label in any case', async () => {
    const user = await newPerson(stack);
    const { id } = await user.post('/places', HOME);
    await user.post('/places', { label: ' home ', lat: 46, lng: 11 });
    assert.deepEqual((await user.get('/places')).items, [{ id, label: 'home', lat: 46, lng: 11 }]);
  });

  it('are hidden from the partner', async () => {
    const { ana, ben } = await newCouple(stack);
    await ana.post('/places', HOME);
    assert.deepEqual(
      [(await ben.get('/places')).items, (await ben.get('/export')).places],
      [[], []],
    );
  });

  it('cannot be removed by the partner', async () => {
    const { ana, ben } = await newCouple(stack);
    const { id } = await ana.post('/places', HOME);
    await assertRefused(ben.send('DELETE', `/places/${id}`), 404, /no longer saved/);
  });

  it('are limited to 20', async () => {
    const user = await newPerson(stack);
    for (let index = 0; index < 20; index++)
      await user.post('/places', { ...HOME, label: `${index}` });
    await assertRefused(user.send('POST', '/places', HOME), 422, /20 places/);
  });
});
