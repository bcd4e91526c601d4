import { getPlaceId, LIMITS } from '@kissmile/core';
import { announce } from '../../support/announce.js';
import { now } from '../../support/clock.js';
import { Refusal } from '../../support/refusal.js';

export async function listPlaces(db, caller) {
  return { items: await db.places.list(caller.id), nextCursor: null };
}

export async function savePlace(db, caller, fields) {
  const place = {
    ...fields,
    id: getPlaceId(caller.id, fields.label),
    ownerId: caller.id,
    createdAt: now(),
  };
  await announce(db, [caller.id], ['places']);
  if (!(await db.places.addIfNew(place))) return db.places.update(place.id, fields);

  if ((await db.places.list(caller.id)).length > LIMITS.placesPerUser)
    throw new Refusal(422, 'too_many_places', { max: LIMITS.placesPerUser });
  return place;
}

export async function deletePlace(db, caller, id) {
  const place = await db.places.find(id);
  // An id is derived from a label, so a 403 would tell the partner which labels exist.
  if (place?.ownerId !== caller.id) throw new Refusal(404, 'no_such_place');
  await db.places.delete(id);
  await announce(db, [caller.id], ['places']);
}
