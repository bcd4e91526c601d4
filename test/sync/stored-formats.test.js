import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { phoneOf } from '../support/headless-phone.js';
import { acceptedRide } from '../support/rides.js';
import { newCouple, NOON, stackForSuite } from '../support/stack.js';

// Written out, and never to be updated: phones hold entries like these.
function formatOneEntries({ id, coupleId, requesterId, helperId }) {
  const [recorderId, newId] = [randomUUID(), randomUUID()];
  const about = (rowId) => ({ rowId, coupleId, lanes: [`task/${rowId}`] });
  const step = (data) => ({
    ...about(id),
    kind: 'task.step',
    actorId: helperId,
    request: { method: 'PATCH', url: `/tasks/${id}`, data: { ...data, version: 2, at: NOON } },
  });
  const points = [45, 45.01].map((lat, seq) => ({ seq, lat, lng: 10, t: NOON, accuracyM: 10 }));
  const place = { lat: 45, lng: 10, label: 'Gym' };
  const request = {
    id: newId,
    kind: 'pickup',
    pickup: place,
    destination: place,
    wantedAt: NOON,
    note: 'Later',
  };
  return [
    step({ action: 'start', isRain: true, timeZone: 'UTC', recorderId }),
    {
      ...about(id),
      kind: 'route.points',
      request: { method: 'POST', url: `/routes/${id}/points`, data: { recorderId, points } },
      isRepeatable: true,
    },
    step({ action: 'complete' }),
    {
      ...about(newId),
      kind: 'task.request',
      request: { method: 'POST', url: '/tasks', data: request },
      people: { requesterId: helperId, helperId: requesterId },
    },
    {
      kind: 'profile.change',
      lanes: ['profile'],
      request: { method: 'PATCH', url: '/me', data: { nickname: 'Benji' } },
    },
  ].map((entry, index) => ({
    ...entry,
    format: 1,
    id: randomUUID(),
    position: index + 1,
    queuedAt: NOON,
  }));
}

describe('what a release stored on a phone', () => {
  const stack = stackForSuite({ inMemory: true });

  it('is shown and sent whole: outbox format 1', async (t) => {
    const couple = await newCouple(stack);
    const task = await acceptedRide(couple);
    const phone = await phoneOf(t, stack, couple.ben);
    phone.set({ network: 'airplane' });
    for (const entry of formatOneEntries(task).reverse())
      phone.disk.set(`kissmile/${couple.ben.id}/outbox/${entry.id}`, JSON.stringify(entry));
    await phone.launch();
    assert.deepEqual(
      phone.tasks().map(({ state }) => state),
      ['completed', 'requested'],
    );

    phone.set({ network: 'online' });
    await phone.allSent();
    const [asked, driven] = (await couple.ana.get('/tasks')).items;
    const { partner } = await couple.ana.get('/me');
    assert.deepEqual([driven.coins, asked.note, partner.nickname], [17, 'Later', 'Benji']);
  });
});
