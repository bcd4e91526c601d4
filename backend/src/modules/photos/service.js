import { DAY_MS } from '@kissmile/core';
import { fromNow, now } from '../../support/clock.js';
import { ownRow } from '../../support/membership.js';
import { spend } from '../../support/rate-limits.js';
import { Refusal } from '../../support/refusal.js';

const UNATTACHED_LIFETIME_MS = DAY_MS;

export const findPhoto = async (db, caller, id) =>
  ownRow(caller, await db.photos.find(id), 'no_such_photo');

/** Photos are immutable: a repeated upload of `id` keeps the first image. */
export async function savePhoto(db, limits, caller, id, upload) {
  await spend(limits.photosPerPerson(caller.id));
  // Loaded on first use, because libvips takes about 15 MiB.
  const { encodePhoto } = await import('./encoding.js');
  const photo = {
    id,
    coupleId: caller.coupleId,
    uploaderId: caller.id,
    jpeg: await encodePhoto(upload),
    expiresAt: fromNow(UNATTACHED_LIFETIME_MS),
  };
  if (await db.photos.addIfNew(photo)) return;
  const existing = await findPhoto(db, caller, id);
  await db.photos.extendExpiry(existing.id, photo.expiresAt);
}

/** Attaches photo `newId` and deletes photo `previousId`. Either may be null. */
export async function replaceAttachedPhoto(db, caller, previousId, newId) {
  if (newId === previousId) return;
  if (newId && !(await db.photos.markAttached(newId, caller.coupleId, caller.id)))
    throw new Refusal(422, 'photo_unavailable');
  if (previousId) await db.photos.delete(previousId);
}

export const deleteExpiredPhotos = (db) => db.photos.deleteExpired(now());
