import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@kissmile/core';
import { phoneOf } from '../support/headless-phone.js';
import { clock, newPerson, stackForSuite } from '../support/stack.js';

describe('the app lock', () => {
  const stack = stackForSuite({ inMemory: true });

  /** The lock is on, and the phone rejects whoever holds it now. */
  async function createProtectedPhone(t) {
    const phone = await phoneOf(t, stack, await newPerson(stack));
    await phone.account().appLock.setEnabled(true);
    phone.set({ screenLock: 'rejects', authenticationCount: 0 });
    return phone;
  }

  async function leaveAppFor(phone, durationMs) {
    phone.set({ isAppInFront: false });
    clock.advance(durationMs);
    phone.set({ isAppInFront: true });
    await flushPromises();
  }

  const getLockState = (phone) => phone.account().appLock.store.getState();

  it('locks at launch', async (t) => {
    const phone = await createProtectedPhone(t);
    await phone.launch();
    assert.equal(getLockState(phone).isLocked, true);
  });

  for (const [absence, durationMs, isLocked] of [
    ['a minute', MINUTE_MS, true],
    ['five seconds', 5 * SECOND_MS, false],
    ['the clock was put back', -MINUTE_MS, true],
  ]) {
    it(`is ${isLocked ? 'locked' : 'open'} on a return after ${absence}`, async (t) => {
      const phone = await createProtectedPhone(t);
      await leaveAppFor(phone, durationMs);
      assert.equal(getLockState(phone).isLocked, isLocked);
    });
  }

  it('stays locked through a short absence once it is locked', async (t) => {
    const phone = await createProtectedPhone(t);
    await leaveAppFor(phone, MINUTE_MS);
    await leaveAppFor(phone, SECOND_MS);
    assert.equal(getLockState(phone).isLocked, true);
  });

  it('does not prompt again when a passcode screen in another activity is cancelled', async (t) => {
    const phone = await createProtectedPhone(t);
    phone.onChange(
      ({ authenticationCount }) => authenticationCount && phone.set({ isAppInFront: false }),
    );
    await leaveAppFor(phone, MINUTE_MS);
    phone.set({ isAppInFront: true });
    await flushPromises();
    assert.equal(phone.state.authenticationCount, 1);
  });

  it('cannot be turned off without authentication', async (t) => {
    const phone = await createProtectedPhone(t);
    await phone.account().appLock.setEnabled(false);
    assert.equal(phone.app().preferences.store.getState().isAppLockEnabled, true);
  });

  it('is not removed by signing out and in again', async (t) => {
    const phone = await createProtectedPhone(t);
    const email = phone.me().user.authId;
    await phone.app().signOut();
    await phone.signIn({ email });
    assert.equal(getLockState(phone).isLocked, true);
  });

  it('locks again after a success that arrived in the background', async (t) => {
    const phone = await createProtectedPhone(t);
    phone.set({ isAppInFront: false, screenLock: 'accepts' });
    await phone.account().appLock.unlockApp();
    phone.set({ screenLock: 'rejects' });
    await leaveAppFor(phone, MINUTE_MS);
    assert.equal(getLockState(phone).isLocked, true);
  });

  it("opens once the phone's passcode has been removed", async (t) => {
    const phone = await createProtectedPhone(t);
    phone.set({ screenLock: 'absent' });
    await leaveAppFor(phone, MINUTE_MS);
    assert.equal(getLockState(phone).isLocked, false);
  });
});
