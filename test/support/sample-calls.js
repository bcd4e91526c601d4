import assert from 'node:assert/strict';
import { SAMPLE_PHOTO } from '../../dev/server/sample-shopping.js';
import { completedRide, PICKUP, pointAt, startedRide } from './rides.js';
import { addWishItems, SHOPPING_REQUEST, uploadPhoto } from './shopping.js';

const SAMPLE_EVENT = {
  title: 'Film night',
  type: 'date',
  startAt: '2027-03-12T20:00:00Z',
  allDay: false,
  timeZone: 'America/New_York',
  repeat: 'weekly',
  repeatUntil: '2027-12-31',
  reminders: [5, 1440],
  note: 'Popcorn',
};

/** Each of these spoils the calls after it, so they come last and in this order. */
export const DESTRUCTIVE_ROUTES = [
  'DELETE /pair',
  'POST /auth/sign-out',
  'POST /auth/sign-out-everywhere',
  'DELETE /account',
];

/**
 * One well-formed call by Ben for each route in the server's own reference. A new route that
 * takes a body fails here until it has a sample, so no walk over the routes can miss it.
 * A route with an array of sample bodies gets one call for each.
 */
export async function sampleCalls(stack, couple) {
  await completedRide(couple);
  const coupon = await couple.ana.post('/coupons', { title: 'A hug', price: 5 });
  const task = await startedRide(couple);
  const [notification] = (await couple.ben.get('/notifications')).items;
  const [wishItem, anchorItem] = await addWishItems(couple.ana, ['tea', 'cola']);
  await couple.ben.patch('/me', { gender: 'male', proxyMode: true });
  const rowIdsByResource = {
    'cycle-days': (await couple.ana.post('/cycle-days', { date: '2027-03-01', flow: 'light' }))
      .date,
    coupons: coupon.id,
    redemptions: (await couple.ben.post(`/coupons/${coupon.id}/redemptions`, { price: 5 })).id,
    places: (await couple.ben.post('/places', PICKUP.destination)).id,
    tasks: task.id,
    routes: task.id,
    notifications: notification.id,
    photos: await uploadPhoto(couple.ben),
    'wish-items': wishItem.id,
    cards: (await couple.ana.post('/cards', { kind: 'thanks', body: 'Thanks' })).id,
    events: (await couple.ana.post('/events', { title: 'Dinner', startAt: '2027-03-12' })).id,
  };
  const bodies = {
    'POST /auth/code': { email: 'sample@example.com' },
    'POST /auth/verify': { phone: '07400 123456', region: 'GB', code: '123456' },
    'PATCH /me': {
      nickname: 'Benji',
      gender: 'male',
      birthday: '1994-10-02',
      timeZone: 'Asia/Tokyo',
      locale: 'en-GB',
      proxyMode: true,
      partnerCanViewCycle: false,
      notificationSwitches: { nudges: false },
    },
    'PUT /auth/address': { email: 'sample@example.com', code: 'ABCDEF' },
    'POST /cycle-days': { date: '2027-03-02', flow: 'heavy', symptoms: ['cramps'], note: 'Rest' },
    'PATCH /cycle-days/{date}': { ownerId: couple.ana.id, flow: 'medium' },
    'PATCH /cycle-days/{date}/review': { isCycleExcluded: true, isFlowConfirmed: true },
    'POST /pair': { code: 'ABCDEF' },
    'PATCH /couple': {
      startDate: '2024-09-14',
      themeColor: '#2570D4',
      petNames: { [couple.ana.id]: 'Bunny' },
      carEmoji: { [couple.ben.id]: '🛵' },
    },
    'PUT /photos/{id}': SAMPLE_PHOTO,
    'POST /wish-items': [{ text: 'Juice', category: 'drinks' }, { text: 'juice' }],
    'PATCH /wish-items/{id}': [
      { text: 'Green tea', category: 'drinks', afterId: anchorItem.id },
      { done: true, at: task.startedAt },
      { done: false, expectedDoneBy: couple.ben.id },
    ],
    'POST /cards': [
      { kind: 'thanks', body: 'Thank you', sticker: '💋' },
      { kind: 'bottle', body: 'Guess who' },
      { kind: 'holiday', body: 'Be mine', occasion: 'valentines', at: task.startedAt },
    ],
    'PATCH /cards/{id}': { read: true },
    'POST /events': SAMPLE_EVENT,
    'PATCH /events/{id}': { ...SAMPLE_EVENT, skipDate: '2027-03-19', restoreDate: '2027-03-26' },
    'POST /coupons': { title: 'Breakfast in bed', price: 80, emoji: '🥐' },
    'PATCH /coupons/{id}': { title: 'A long hug', price: 6, emoji: '🤗' },
    'POST /coupons/{id}/redemptions': { title: 'A hug', price: 5 },
    'PATCH /redemptions/{id}': [{ action: 'cancel' }, { action: 'give' }],
    'POST /places': PICKUP.pickup,
    'PUT /local-reminders': { ids: [task.id] },
    'PATCH /medals': { celebratedCodes: ['first_ride'] },
    'POST /tasks': [PICKUP, { ...SHOPPING_REQUEST, photoId: await uploadPhoto(couple.ben) }],
    'PATCH /tasks/{id}': {
      action: 'arrive',
      at: task.startedAt,
      version: task.version,
      recorderId: task.id,
      isRain: true,
      timeZone: 'UTC',
      reason: '',
    },
    'PUT /tasks/{id}/seen': { version: 1, at: task.startedAt },
    'POST /routes/{taskId}/points': { points: [pointAt(0, 45), pointAt(1, 45.01)] },
    'PATCH /notifications': { ids: [notification.id], mark: 'read' },
    'POST /notify': { userId: couple.ana.id, payload: { kind: 'outside', taskId: task.id } },
    'PUT /push-token': { token: 'a-token', platform: 'ios' },
  };

  const calls = Object.entries(stack.app.swagger().paths).flatMap(([path, operations]) =>
    Object.entries(operations).flatMap(([verb, { requestBody }]) => {
      const method = verb.toUpperCase();
      const route = `${method} ${path}`;
      assert.equal(route in bodies, Boolean(requestBody), `${route} needs a sample body`);
      const resource = path.split('/')[1];
      const query = resource === 'cycle-days' ? `?ownerId=${couple.ana.id}` : '';
      const url = path.replace(/\{\w+\}/, rowIdsByResource[resource]) + query;
      return [bodies[route]].flat().map((body) => ({ route, method, url, body }));
    }),
  );
  return calls.sort(
    (a, b) => DESTRUCTIVE_ROUTES.indexOf(a.route) - DESTRUCTIVE_ROUTES.indexOf(b.route),
  );
}
