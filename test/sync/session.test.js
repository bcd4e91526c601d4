import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY_MS } from '@kissmile/core';
import { apiUser } from '../../dev/server/api-user.js';
import { eventually } from '../support/eventually.js';
import { phoneOf } from '../support/headless-phone.js';
import { clock, newCouple, stackForSuite } from '../support/stack.js';

const statusOf = (phone) => phone.app().session.getState().status;
const contentsOf = (phone) => [...phone.disk.values()].join();

describe("a phone's session", () => {
  const stack = stackForSuite();

  it('keeps unsent writes after a 401 for the same person, and for nobody else', async (t) => {
    const { ana, ben } = await newCouple(stack);
    const phone = await phoneOf(t, stack, ben);
    phone.set({ network: 'airplane' });
    await phone.ask('Still wanted');
    clock.advance(91 * DAY_MS);
    phone.set({ network: 'online' });
    await eventually(() => assert.equal(statusOf(phone), 'signedOut'));

    await phone.signIn(ana);
    assert.deepEqual(phone.tasks(), []);
    await phone.app().signOut();

    await phone.signIn(ben);
    await phone.allSent();
    const { items } = await phone.account().api.get('/tasks');
    assert.deepEqual(
      items.map(({ note, requesterId }) => [note, requesterId]),
      [['Still wanted', ben.id]],
    );
  });

  it('erases everything at a sign-out with no signal, and revokes the token later', async (t) => {
    const { ben } = await newCouple(stack);
    const phone = await phoneOf(t, stack, ben);
    const { token } = JSON.parse(phone.disk.get('kissmile.credentials')).current;
    phone.set({ network: 'airplane' });
    await phone.ask('Private');
    assert.match(contentsOf(phone), /Private/);
    await phone.app().signOut();
    assert.deepEqual([...phone.disk.keys()].sort(), ['kissmile.credentials', 'kissmile/installed']);

    phone.set({ network: 'online' });
    await eventually(() => assert.ok(!contentsOf(phone).includes(token)));
    assert.equal((await apiUser(stack, token).send('GET', '/me')).status, 401);
  });

  it('starts signed out after a reinstall that left the keychain behind', async (t) => {
    const phone = await phoneOf(t, stack, (await newCouple(stack)).ben);
    for (const key of phone.disk.keys()) if (key.startsWith('kissmile/')) phone.disk.delete(key);
    await phone.launch();
    assert.equal(statusOf(phone), 'signedOut');
  });

  it('stays signed in when the keychain cannot be read for a while', async (t) => {
    const phone = await phoneOf(t, stack, (await newCouple(stack)).ben);
    const lock = t.mock.method(phone.disk, 'get', () => assert.fail('Locked'));
    phone.set({ isAppInFront: false });
    await phone.launch();
    assert.equal(statusOf(phone), 'unreadable');

    lock.mock.restore();
    phone.set({ isAppInFront: true });
    await eventually(() => assert.equal(statusOf(phone), 'signedIn'));
  });
});
