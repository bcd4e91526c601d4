import { randomUUID } from 'node:crypto';
import { SAMPLE_PHOTO } from '../../dev/server/sample-shopping.js';

export const SHOPPING_REQUEST = {
  kind: 'shopping',
  category: 'drinks',
  item: 'Oat milk',
  qty: 2,
  budget: '12.50',
  currency: 'EUR',
};

export const requestPurchase = (requester, fields) =>
  requester.post('/tasks', { ...SHOPPING_REQUEST, ...fields });

/** Returns the new photo's id. */
export async function uploadPhoto(user, bytes = SAMPLE_PHOTO) {
  const photoId = randomUUID();
  await user.put(`/photos/${photoId}`, bytes);
  return photoId;
}

export async function addWishItems(user, texts) {
  const items = [];
  for (const text of texts) items.push(await user.post('/wish-items', { text }));
  return items;
}

export const updateWishItem = (user, item, changes) =>
  user.patch(`/wish-items/${item.id}`, changes);

export async function listWishTexts(user, { done }) {
  const { items } = await user.get(`/wish-items?done=${done}&limit=200`);
  return items.map(({ text }) => text);
}
