import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { deleteExpiredPhotos } from '@kissmile/backend/src/modules/photos/index.js';
import { DAY_MS } from '@kissmile/core';
import sharp from 'sharp';
import { SAMPLE_PHOTO } from '../../dev/server/sample-shopping.js';
import { assertRefused } from '../support/refusals.js';
import { step } from '../support/rides.js';
import { requestPurchase, SHOPPING_REQUEST, uploadPhoto } from '../support/shopping.js';
import { clock, newCouple, stackForSuite } from '../support/stack.js';

const createImage = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

const INVALID_FILES = {
  text: Buffer.from('Not an image'),
  SVG: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  'truncated JPEG': SAMPLE_PHOTO.subarray(0, 5000),
  empty: Buffer.alloc(0),
};

describe('a photo', () => {
  const stack = stackForSuite({ env: { PHOTOS_PER_PERSON_HOUR: '3' } });

  async function sendUpload(bytes, contentType = 'image/jpeg') {
    const { ana } = await newCouple(stack);
    return ana.send('PUT', `/photos/${randomUUID()}`, bytes, { 'content-type': contentType });
  }

  /** Attaches `bytes` to a request, and returns what the partner downloads. */
  async function sendToPartner(bytes) {
    const { ana, ben } = await newCouple(stack);
    const { photoUrl } = await requestPurchase(ana, { photoId: await uploadPhoto(ana, bytes) });
    return ben.get(photoUrl);
  }

  it('loses its GPS tags', async () => {
    const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '45/1 0/1 0/1', GPSMapDatum: 'WGS-84' };
    const upload = await createImage(40, 30).withExif({ IFD3: gpsTags }).jpeg().toBuffer();
    assert.ok(upload.includes('WGS-84'));

    const download = await sendToPartner(upload);
    assert.equal((await sharp(download).metadata()).exif, undefined);
    assert.ok(!download.includes('WGS-84'));
  });

  it('is rotated upright before its orientation tag is removed', async () => {
    const upload = await createImage(40, 30).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { width, height } = await sharp(await sendToPartner(upload)).metadata();
    assert.deepEqual([width, height], [30, 40]);
  });

  it('is stored as a JPEG of at most 1,600 pixels', async () => {
    const upload = await createImage(4000, 3000).png().toBuffer();
    const { format, width, height } = await sharp(await sendToPartner(upload)).metadata();
    assert.deepEqual([format, width, height], ['jpeg', 1600, 1200]);
  });

  for (const [description, bytes] of Object.entries(INVALID_FILES)) {
    it(`is refused if the file is ${description}`, async () => {
      await assertRefused(sendUpload(bytes), 422, /not a photo.*JPEG, PNG or WebP/);
    });
  }

  it('is accepted with any Content-Type', async () => {
    assert.equal((await sendUpload(SAMPLE_PHOTO, 'application/octet-stream')).status, 204);
  });

  it('is refused above 10 MB', async () => {
    await assertRefused(sendUpload(Buffer.alloc(10 * 1024 * 1024 + 1)), 413, /10 MB/);
  });

  it('is refused above 50 megapixels', async () => {
    const upload = await createImage(10_000, 5001).jpeg().toBuffer();
    await assertRefused(sendUpload(upload), 413, /50 megapixels/);
  });

  it('is refused above the hourly rate limit', async () => {
    const { ana } = await newCouple(stack);
    for (let count = 0; count < 3; count++) await uploadPhoto(ana);
    await assert.rejects(uploadPhoto(ana), /429: That was 3 photos in an hour/);
  });

  it("cannot be attached to another couple's request", async () => {
    const photoId = await uploadPhoto((await newCouple(stack)).ana);
    const { ana: stranger } = await newCouple(stack);
    const response = stranger.send('POST', '/tasks', { ...SHOPPING_REQUEST, photoId });
    await assertRefused(response, 422, /not uploaded/);
    assert.deepEqual((await stranger.get('/tasks')).items, []);
  });

  it('must be uploaded before it is attached', async () => {
    const { ana } = await newCouple(stack);
    await assert.rejects(requestPurchase(ana, { photoId: randomUUID() }), /422: .*not uploaded/);
  });

  it('is deleted when an edit replaces it', async () => {
    const { ana } = await newCouple(stack);
    const task = await requestPurchase(ana, { photoId: await uploadPhoto(ana) });
    await step(ana, task, 'edit', { photoId: await uploadPhoto(ana) });
    await assertRefused(ana.send('GET', task.photoUrl), 404, /does not exist/);
  });

  it('expires after a day only if it was never attached', async () => {
    const { ana } = await newCouple(stack);
    const unattachedId = await uploadPhoto(ana);
    const task = await requestPurchase(ana, { photoId: await uploadPhoto(ana) });
    clock.advance(DAY_MS + 1000);
    await deleteExpiredPhotos(stack.store);

    assert.equal((await ana.send('GET', `/photos/${unattachedId}`)).status, 404);
    assert.equal((await ana.send('GET', task.photoUrl)).status, 200);
  });
});
