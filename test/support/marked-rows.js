import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { PICKUP, pointAt } from './rides.js';
import { SHOPPING_REQUEST, uploadPhoto } from './shopping.js';

/** Sends a write with an Idempotency-Key, as a phone does, so that it leaves a receipt. */
export async function sendWithKey(user, method, url, payload) {
  const { status, body } = await user.send(method, url, payload, {
    'idempotency-key': randomUUID(),
  });
  assert.ok(status < 300, `${method} ${url} answered ${status}`);
  return body;
}

/**
 * Has `author` create a row of every kind with `marker` in its text, and `partner` act on them.
 * Returns the created rows by name.
 */
export async function addMarkedRows(author, partner, marker) {
  const createRow = (url, fields) => sendWithKey(author, 'POST', url, fields);
  const updateAsPartner = (url, changes) => sendWithKey(partner, 'PATCH', url, changes);

  await sendWithKey(author, 'PATCH', '/me', { nickname: marker });
  await updateAsPartner('/couple', { petNames: { [author.id]: marker } });
  await author.put('/push-token', { token: marker, platform: 'ios' });
  await author.post('/notify', { userId: partner.id, payload: { kind: 'outside' } });

  const ride = await createRow('/tasks', { ...PICKUP, note: marker });
  await updateAsPartner(`/tasks/${ride.id}`, { action: 'accept' });
  await updateAsPartner(`/tasks/${ride.id}`, { action: 'start' });
  await partner.post(`/routes/${ride.id}/points`, { points: [pointAt(0, 45), pointAt(1, 45.03)] });
  await updateAsPartner(`/tasks/${ride.id}`, { action: 'complete' });

  const coupon = await createRow('/coupons', { title: marker, price: 5 });
  await sendWithKey(partner, 'POST', `/coupons/${coupon.id}/redemptions`, { price: 5 });
  const place = await createRow('/places', { lat: 45, lng: 10, label: marker });

  const laterRide = await createRow('/tasks', { ...PICKUP, wantedAt: '2027-06-01T12:00:00Z' });
  await updateAsPartner(`/tasks/${laterRide.id}`, { action: 'accept' });

  const declined = await partner.post('/tasks', PICKUP);
  await sendWithKey(author, 'PATCH', `/tasks/${declined.id}`, {
    action: 'decline',
    reason: marker,
  });

  const photoId = await uploadPhoto(author);
  const purchase = await createRow('/tasks', { ...SHOPPING_REQUEST, item: marker, photoId });

  const wishItem = await createRow('/wish-items', { text: marker });
  await updateAsPartner(`/wish-items/${wishItem.id}`, { done: true, category: 'snacks' });

  const card = await createRow('/cards', { kind: 'thanks', body: marker });
  await updateAsPartner(`/cards/${card.id}`, { read: true });
  const bottle = await createRow('/cards', { kind: 'bottle', body: `${marker} adrift` });

  const event = await createRow('/events', {
    title: marker,
    type: 'anniversary',
    startAt: '2027-03-12',
    repeat: 'yearly',
    reminders: [60],
  });
  await updateAsPartner(`/events/${event.id}`, { reminders: [5] });
  await partner.post('/cards', { kind: 'holiday', body: 'Cheers', occasion: `event:${event.id}` });

  await author.patch('/me', { birthday: '1995-03-11' });
  await partner.post('/cards', { kind: 'holiday', body: 'Yay', occasion: `birthday:${author.id}` });

  const cycleDay = await createRow('/cycle-days', {
    date: '2027-03-01',
    flow: 'heavy',
    note: marker,
  });
  return {
    ride,
    laterRide,
    coupon,
    place,
    purchase,
    photo: { id: photoId },
    wishItem,
    card,
    bottle,
    event,
    cycleDay,
  };
}
