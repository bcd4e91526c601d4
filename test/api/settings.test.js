import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { apiUser, signIn } from '../../dev/server/api-user.js';
import { runJobsDueAt } from '../support/jobs.js';
import { listenAs } from '../support/live.js';
import { assertRefused } from '../support/refusals.js';
import { notificationKinds, PICKUP } from '../support/rides.js';
import { newCouple, newEmail, newPerson, stackForSuite } from '../support/stack.js';

describe('settings', () => {
  const stack = stackForSuite();

  describe('a notification switch', () => {
    async function listPushedKinds(user) {
      await runJobsDueAt(stack, '2027-03-10T12:01:00Z');
      const pushes = stack.catchers.pushes.filter(({ tokens }) => tokens.includes(user.id));
      return pushes.map(({ data }) => data.body.kind);
    }

    it('stops the pushes of its own kinds only', async () => {
      const { ana, ben } = await newCouple(stack);
      await ben.put('/push-token', { token: ben.id, platform: 'ios' });
      await ben.patch('/me', { notificationSwitches: { pickups: false } });
      await ana.post('/tasks', PICKUP);
      await ana.post('/cards', { kind: 'thanks', body: 'Thanks' });
      assert.deepEqual(await listPushedKinds(ben), ['card_thanks']);
    });

    it('leaves the notification in the list', async () => {
      const { ana, ben } = await newCouple(stack);
      await ben.patch('/me', { notificationSwitches: { pickups: false } });
      await ana.post('/tasks', PICKUP);
      assert.deepEqual(await notificationKinds(ben), ['pickup_requested']);
    });

    it('keeps its state when another one changes', async () => {
      const user = await newPerson(stack);
      await user.patch('/me', { notificationSwitches: { cards: false } });
      const account = await user.patch('/me', { notificationSwitches: { nudges: false } });
      const { cards, nudges, pickups } = account.user.notificationSwitches;
      assert.deepEqual([cards, nudges, pickups], [false, false, true]);
    });
  });

  describe('changing the sign-in address', () => {
    async function requestCode(email) {
      await apiUser(stack).post('/auth/code', { email });
      return { email, code: stack.catchers.codeSentTo(email) };
    }

    it('moves the account to the new address', async () => {
      const user = await newPerson(stack);
      const email = newEmail();
      await user.put('/auth/address', await requestCode(email));
      assert.equal((await signIn(stack, email)).id, user.id);
      assert.notEqual((await signIn(stack, user.email)).id, user.id);
    });

    it('takes a phone number as people type it', async () => {
      const user = await newPerson(stack);
      const address = { phone: '07400-123 456', region: 'GB' };
      await user.post('/auth/code', address);
      const code = stack.catchers.codeSentTo('+447400123456');
      const account = await user.put('/auth/address', { ...address, code });
      assert.equal(account.user.authId, '+447400123456');
    });

    it('does not reveal another account without its code', async () => {
      const { ana, ben } = await newCouple(stack);
      const response = ana.send('PUT', '/auth/address', { email: ben.email, code: '123456' });
      await assertRefused(response, 422, /not right/);
    });

    it('refuses an address that has an account', async () => {
      const { ana, ben } = await newCouple(stack);
      const response = ana.send('PUT', '/auth/address', await requestCode(ben.email));
      await assertRefused(response, 409, /another Kissmile account/);
    });

    it('succeeds again when it is repeated', async () => {
      const user = await newPerson(stack);
      const change = await requestCode(newEmail());
      assert.deepEqual(
        await user.put('/auth/address', change),
        await user.put('/auth/address', change),
      );
    });
  });

  describe('signing out everywhere', () => {
    it("revokes the user's tokens and no others", async () => {
      const { ana, ben } = await newCouple(stack);
      const otherSession = await signIn(stack, ana.email);
      await ana.post('/auth/sign-out-everywhere');
      const responses = await Promise.all(
        [ana, otherSession, ben].map((user) => user.send('GET', '/me')),
      );
      assert.deepEqual(
        responses.map(({ status }) => status),
        [401, 401, 200],
      );
    });

    it("closes the other phones' live connections", async () => {
      const user = await newPerson(stack);
      const { closeCode } = await listenAs(stack, await signIn(stack, user.email));
      await user.post('/auth/sign-out-everywhere');
      assert.equal(await closeCode, 4401);
    });
  });
});
