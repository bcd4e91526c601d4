import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

export const SAMPLE_PHOTO = readFileSync(new URL('../sample-photo.jpg', import.meta.url));

const PAST_PURCHASES = [
  { daysAgo: 21, requester: 'maya', category: 'medicine', item: 'Ibuprofen' },
  { daysAgo: 12, requester: 'theo', category: 'meals', item: 'Pad thai', qty: 2, budget: '24' },
  { daysAgo: 5, requester: 'maya', category: 'snacks', item: 'Dark chocolate', qty: 2 },
];

const WISH_ITEMS = [
  { addedBy: 'theo', category: 'household', text: 'Bin bags', boughtBy: 'maya' },
  { addedBy: 'maya', category: 'groceries', text: 'Eggs', boughtBy: 'theo' },
  { addedBy: 'theo', category: 'drinks', text: 'Coffee beans' },
  { addedBy: 'maya', category: 'drinks', text: 'Sparkling water' },
  { addedBy: 'maya', category: 'groceries', text: 'Cherry tomatoes' },
  { addedBy: 'maya', category: 'groceries', text: 'Fresh basil' },
  { addedBy: 'theo', category: 'toiletries', text: 'Toothpaste' },
];

/** Adds past purchases and a wish list. `setSampleTime({ daysAgo, hour })` moves the clock. */
export async function addSampleShopping(users, setSampleTime) {
  for (const { daysAgo, requester, ...fields } of PAST_PURCHASES) {
    setSampleTime({ daysAgo, hour: 17 });
    const helper = requester === 'maya' ? users.theo : users.maya;
    const request = { kind: 'shopping', currency: 'EUR', ...fields };
    const { id } = await users[requester].post('/tasks', request);
    await helper.patch(`/tasks/${id}`, { action: 'buy' });
  }

  setSampleTime({ daysAgo: 1, hour: 18 });
  for (const { addedBy, boughtBy, ...fields } of WISH_ITEMS) {
    const { id } = await users[addedBy].post('/wish-items', fields);
    if (boughtBy) await users[boughtBy].patch(`/wish-items/${id}`, { done: true });
  }
}

export async function addSamplePhotoRequest(requester) {
  const photoId = randomUUID();
  await requester.put(`/photos/${photoId}`, SAMPLE_PHOTO);
  await requester.post('/tasks', {
    kind: 'shopping',
    category: 'drinks',
    item: 'Oat milk, the barista one',
    qty: 2,
    budget: '5.50',
    currency: 'EUR',
    photoId,
  });
}
