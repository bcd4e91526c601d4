import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createRequestWrite } from '@kissmile/mobile-app/features/tasks/services/index.js';
import sharp from 'sharp';
import { SAMPLE_PHOTO } from '../../dev/server/sample-shopping.js';
import { phoneOf } from '../support/headless-phone.js';
import { requestPurchase, SHOPPING_REQUEST, uploadPhoto } from '../support/shopping.js';
import { newCouple, stackForSuite } from '../support/stack.js';

describe('a shopping request with a photo', () => {
  const stack = stackForSuite({ inMemory: true });

  async function queueOffline(testContext, photoBytes) {
    const couple = await newCouple(stack);
    const phone = await phoneOf(testContext, stack, couple.ana);
    phone.set({ network: 'airplane' });
    const { outbox, photos } = phone.account();
    const fields = {
      ...SHOPPING_REQUEST,
      photoId: await photos.addPhoto(new Uint8Array(photoBytes)),
    };
    await outbox.add(createRequestWrite(phone.me(), fields, { text: fields.item }));
    return { ...couple, phone };
  }

  async function restoreNetwork(phone) {
    phone.set({ network: 'online' });
    await phone.allSent();
  }

  it('arrives whole and once after a restart and a lost response', async (t) => {
    const { ben, phone } = await queueOffline(t, SAMPLE_PHOTO);
    await phone.launch();
    stack.faults.set({ kind: 'drop-reply', times: 1, hits: ({ method }) => method === 'POST' });
    await restoreNetwork(phone);

    const { items } = await ben.get('/tasks');
    assert.equal(items.length, 1);
    assert.equal((await sharp(await ben.get(items[0].photoUrl)).metadata()).width, 960);
  });

  it('is refused as a whole if the file is not an image', async (t) => {
    const { ben, phone } = await queueOffline(t, Buffer.from('Not an image'));
    await restoreNetwork(phone);
    assert.match(phone.refusals()[0], /not a photo/);
    assert.deepEqual((await ben.get('/tasks')).items, []);
  });

  it('is refused, not retried, if its file is missing', async (t) => {
    const { phone } = await queueOffline(t, SAMPLE_PHOTO);
    phone.fileContents.clear();
    await phone.launch();
    await restoreNetwork(phone);
    assert.match(phone.refusals()[0], /no longer on this phone/);
  });

  it('leaves no file behind after sign-out', async (t) => {
    const { phone } = await queueOffline(t, SAMPLE_PHOTO);
    await phone.app().signOut();
    assert.equal(phone.fileContents.size, 0);
  });

  it('is the only file to survive a launch, beside a photo that nothing references', async (t) => {
    const { phone } = await queueOffline(t, SAMPLE_PHOTO);
    const queuedPaths = [...phone.fileContents.keys()];
    await phone.account().photos.addPhoto(new Uint8Array(SAMPLE_PHOTO));
    await phone.launch();
    await phone.account().sync();
    assert.deepEqual([...phone.fileContents.keys()], queuedPaths);
  });

  it("opens offline on the helper's phone after a background sync", async (t) => {
    const { ana, ben } = await newCouple(stack);
    const phone = await phoneOf(t, stack, ben);
    phone.set({ isAppInFront: false });
    const { photoId } = await requestPurchase(ana, { photoId: await uploadPhoto(ana) });
    await phone.wakeApp();

    phone.set({ network: 'airplane' });
    assert.match(await phone.account().photos.loadPhoto(photoId), /^file:/);
  });
});
