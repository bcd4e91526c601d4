import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { downloadArchive } from '@kissmile/mobile-app/features/privacy/services/index.js';
import { profileWrite } from '@kissmile/mobile-app/features/profile/services/index.js';
import { pairUp } from '../../dev/server/api-user.js';
import { eventually as waitUntil } from '../support/eventually.js';
import { startFakeService } from '../support/fake-service.js';
import { phoneOf } from '../support/headless-phone.js';
import { addMarkedRows } from '../support/marked-rows.js';
import { acceptedRide, fixesOver } from '../support/rides.js';
import { newCouple, newPerson, stackForSuite } from '../support/stack.js';

const MARKER = 'shared-marker';

const findStoredKeys = (phone, text) =>
  [...phone.disk].filter((entry) => entry.join().includes(text)).map(([key]) => key);

describe('what a phone keeps', () => {
  const stack = stackForSuite({ inMemory: true });

  /** Ben's phone is offline, and holds rows, a photo, a reminder, a draft and an unsent request. */
  async function createFilledPhone(t) {
    const { ana, ben } = await newCouple(stack);
    await addMarkedRows(ana, ben, MARKER);
    const phone = await phoneOf(t, stack, ben);
    await phone.wakeApp();
    assert.deepEqual([phone.fileContents.size, phone.scheduledNotifications.size], [1, 1]);
    phone.set({ network: 'airplane' });
    phone.account().drafts.set('card/new', { body: MARKER });
    await phone.ask(MARKER);
    return { ana, ben, phone };
  }

  const waitForErasure = (phone) =>
    waitUntil(() => {
      assert.deepEqual(findStoredKeys(phone, MARKER), []);
      assert.deepEqual([phone.fileContents.size, phone.scheduledNotifications.size], [0, 0]);
    });

  it('is nothing of the couple after the partner unpairs', async (t) => {
    const { ana, phone } = await createFilledPhone(t);
    await ana.delete('/pair');
    phone.set({ network: 'online' });
    await waitForErasure(phone);
  });

  it('is nothing of the couple once a push has woken the closed app', async (t) => {
    const { ana, phone } = await createFilledPhone(t);
    phone.set({ network: 'online', isAppInFront: false });
    stack.catchers.events.on('push', phone.receivePush);
    await ana.delete('/account');
    await waitForErasure(phone);
  });

  it('is nothing of the earlier couple if it first hears of the later one', async (t) => {
    const { ben, phone } = await createFilledPhone(t);
    phone.killApp();
    await ben.delete('/pair');
    await pairUp(ben, await newPerson(stack));
    phone.set({ network: 'online' });
    await phone.launch();
    await waitForErasure(phone);
    assert.deepEqual((await ben.get('/tasks')).items, []);
  });

  it('is nothing of the user after it deletes the account', async (t) => {
    const { ben, phone } = await createFilledPhone(t);
    phone.set({ network: 'online' });
    await phone.app().deleteAccount();
    await waitForErasure(phone);
    assert.deepEqual(findStoredKeys(phone, ben.id), []);
  });

  it('is nothing of an account deleted elsewhere, once its address signs in again', async (t) => {
    const { ben, phone } = await createFilledPhone(t);
    await ben.delete('/account');
    phone.set({ network: 'online' });
    await waitUntil(() => assert.equal(phone.account(), null));
    await phone.signIn(ben);
    assert.deepEqual(findStoredKeys(phone, ben.id), []);
  });

  it('is everything if the deletion cannot be sent', async (t) => {
    const { phone } = await createFilledPhone(t);
    await assert.rejects(phone.app().deleteAccount(), /cannot be reached/);
    assert.equal(phone.outbox().waiting.at(-1).request.data.note, MARKER);
  });

  it('is no recording after an unpairing during a ride in the background', async (t) => {
    const couple = await newCouple(stack);
    const task = await acceptedRide(couple);
    const phone = await phoneOf(t, stack, couple.ben);
    await phone.step(task, 'start');
    await phone.allSent();
    phone.set({ isAppInFront: false });
    assert.equal(phone.state.isRecording, true);

    await couple.ana.delete('/pair');
    await phone.drive(fixesOver(900, 4, Date.now() + 1000));
    await waitUntil(() => assert.equal(phone.state.isRecording, false));
  });

  it('is no scheduled reminder once event reminders are switched off', async (t) => {
    const { phone } = await createFilledPhone(t);
    await phone
      .account()
      .outbox.add(profileWrite({ notificationSwitches: { eventReminders: false } }));
    await waitUntil(() => assert.equal(phone.scheduledNotifications.size, 0));
  });

  describe('of an export', () => {
    const runExport = (phone, account = phone.account()) =>
      downloadArchive(account, phone.app().device.exportFiles, {
        fileName: 'export.json',
        onProgress() {},
      });

    it('is nothing after the next launch', async (t) => {
      const phone = await phoneOf(t, stack, await newPerson(stack));
      await runExport(phone);
      assert.equal(phone.exportFileContents.size, 1);
      await phone.launch();
      assert.equal(phone.exportFileContents.size, 0);
    });

    it("is nothing once the partner's period log is private", async (t) => {
      const { ana, ben } = await newCouple(stack);
      const phone = await phoneOf(t, stack, ben);
      await runExport(phone);
      await ana.patch('/me', { partnerCanViewCycle: false });
      await waitUntil(() => assert.equal(phone.exportFileContents.size, 0));
    });

    it('is nothing if a proxy cuts it short', async (t) => {
      const phone = await phoneOf(t, stack, await newPerson(stack));
      const proxy = await startFakeService(() => [200, '{"formatVersion":1,"tasks":[']);
      t.after(proxy.close);
      const api = { ...phone.account().api, describeDownload: () => ({ url: proxy.url }) };
      await assert.rejects(runExport(phone, { ...phone.account(), api }), /could not be completed/);
      assert.equal(phone.exportFileContents.size, 0);
    });
  });
});
