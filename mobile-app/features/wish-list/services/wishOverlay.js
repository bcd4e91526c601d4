import {
  DEFAULT_CATEGORY,
  getDoneChanges,
  getOrderBetween,
  millisBetween,
  ORDER_GAP,
} from '@kissmile/core';

const compareOrder = (a, b) => a.order - b.order || (a.id < b.id ? -1 : 1);

/** The phone's counterpart of the server's move. Its result may be fractional and is never sent. */
function getOrderAfter(itemsById, item, afterId) {
  const previous = afterId && itemsById.get(afterId);
  if (afterId && !previous) return item.order;
  const otherItems = [...itemsById.values()].filter(({ id }) => id !== item.id).sort(compareOrder);
  return getOrderBetween(previous, otherItems[otherItems.indexOf(previous) + 1]);
}

function createUnsentItem({ request, coupleId, actorId, queuedAt }, order) {
  const { id, text, category = DEFAULT_CATEGORY } = request.data;
  const openState = { done: false, doneBy: null, doneAt: null };
  return {
    id,
    coupleId,
    addedBy: actorId,
    text,
    category,
    order,
    createdAt: queuedAt,
    ...openState,
    isUnsent: true,
  };
}

function applyUpdate(itemsById, item, { request, actorId, queuedAt }) {
  const { text = item.text, category = item.category, afterId } = request.data;
  return {
    ...item,
    text,
    category,
    order: afterId === undefined ? item.order : getOrderAfter(itemsById, item, afterId),
    ...getDoneChanges(item, request.data, actorId, queuedAt),
    isUnsent: true,
  };
}

/**
 * Returns `{ openItems, doneItems }` as they will be once `waitingWrites` are saved.
 * `serverItems` may hold an item twice, from the open and the done list. The higher version wins.
 */
export function selectWishItems(serverItems, waitingWrites) {
  const oldestFirst = [...serverItems].sort((a, b) => a.version - b.version);
  const itemsById = new Map(oldestFirst.map((item) => [item.id, item]));
  let maxOrder = serverItems.reduce((max, { order }) => Math.max(max, order), 0);

  function setItem(item) {
    itemsById.set(item.id, item);
    maxOrder = Math.max(maxOrder, item.order);
  }

  for (const write of waitingWrites) {
    const item = itemsById.get(write.rowId);
    if (write.kind === 'wish.add' && !item) setItem(createUnsentItem(write, maxOrder + ORDER_GAP));
    if (write.kind === 'wish.update' && item) setItem(applyUpdate(itemsById, item, write));
    if (write.kind === 'wish.delete') itemsById.delete(write.rowId);
  }

  const items = [...itemsById.values()];
  return {
    openItems: items.filter(({ done }) => !done).sort(compareOrder),
    doneItems: items.filter(({ done }) => done).sort((a, b) => millisBetween(a.doneAt, b.doneAt)),
  };
}
