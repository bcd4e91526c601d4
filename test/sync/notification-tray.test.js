import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  markWrite,
  notificationsQuery,
} from '@kissmile/mobile-app/features/notifications/services/index.js';
import { eventually as waitUntil } from '../support/eventually.js';
import { phoneOf } from '../support/headless-phone.js';
import { PICKUP } from '../support/rides.js';
import { newCouple, stackForSuite } from '../support/stack.js';

const getTrayIds = (phone) => phone.state.tray.map(({ data }) => data.id);

describe('the tray keeps only the unread notification', () => {
  const stack = stackForSuite({ inMemory: true, env: { PUSH_RELAY_URL: '' } });

  async function showTwoNotifications(t) {
    const { ana, ben } = await newCouple(stack);
    const phone = await phoneOf(t, stack, ben);
    await ana.post('/tasks', PICKUP);
    await ana.post('/tasks', PICKUP);
    await waitUntil(() => assert.equal(phone.state.tray.length, 2));
    const [readId, unreadId] = getTrayIds(phone);
    return { ben, phone, readId, unreadId };
  }

  it('when the app loses focus after an offline read', async (t) => {
    const { phone, readId, unreadId } = await showTwoNotifications(t);
    const { api, cache, outbox } = phone.account();
    await cache.client.prefetchInfiniteQuery(notificationsQuery(api));
    phone.set({ network: 'airplane' });
    await outbox.add(markWrite([readId], 'read'));
    phone.set({ isAppInFront: false });
    await waitUntil(() => assert.deepEqual(getTrayIds(phone), [unreadId]));
  });

  it('at the next sync after a read on another phone', async (t) => {
    const { ben, phone, readId, unreadId } = await showTwoNotifications(t);
    await ben.patch('/notifications', { ids: [readId], mark: 'read' });
    await phone.account().sync();
    assert.deepEqual(getTrayIds(phone), [unreadId]);
  });
});
