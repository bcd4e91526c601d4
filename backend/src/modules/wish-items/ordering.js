import { getOrderBetween, ORDER_GAP } from '@kissmile/core';
import { NIL as NIL_UUID } from 'uuid';

/** The cursor that sorts before every item. */
export const LIST_START = { order: Number.MIN_SAFE_INTEGER, id: NIL_UUID };

/**
 * Returns the `order` that puts `item` directly after item `afterId`, or first if that is null.
 * If the partner has deleted item `afterId`, `item` keeps its order.
 */
export async function allocateOrderAfter(db, item, afterId) {
  const previous = afterId && (await db.wishItems.find(afterId));
  if (afterId && previous?.coupleId !== item.coupleId) return item.order;

  const following = await db.wishItems.listAll(item.coupleId, {
    cursor: previous ?? LIST_START,
    limit: 2,
  });
  const next = following.find(({ id }) => id !== item.id);
  const order = Math.floor(getOrderBetween(previous, next));
  if (!previous || order > previous.order) return order;

  // No integer is left between `previous` and `next`. The shift preserves the relative order.
  await db.wishItems.shiftOrdersAfter(item.coupleId, previous, 2 * ORDER_GAP);
  return previous.order + ORDER_GAP;
}
