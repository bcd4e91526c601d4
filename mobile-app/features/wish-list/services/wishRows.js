import { CATEGORIES } from '@kissmile/core';

/**
 * Flattens `items`, sorted by order, into list rows: for each category that has items, a header
 * `{ id, category, openCount }` followed by one `{ id, category, item }` per item.
 */
export function buildWishRows(items) {
  return CATEGORIES.flatMap((category) => {
    const group = items.filter((item) => item.category === category);
    if (group.length === 0) return [];
    const header = { id: category, category, openCount: group.filter(({ done }) => !done).length };
    return [header, ...group.map((item) => ({ id: item.id, category, item }))];
  });
}

/** Returns the update for the item that was dropped at `rows[index]`. It joins the group above. */
export function getDropChanges(rows, index) {
  // Index 0 is above the first header, which counts as the top of the first group.
  const anchor = rows[index - 1] ?? rows[1];
  const changes = { afterId: anchor.item?.id ?? null };
  if (anchor.category !== rows[index].category) changes.category = anchor.category;
  return changes;
}

/** Returns the update that moves `item` by `offset` (1 or -1) in its group, or null at its end. */
export function getStepMoveChanges(openItems, item, offset) {
  const group = openItems.filter(({ category }) => category === item.category);
  const targetIndex = group.findIndex(({ id }) => id === item.id) + offset;
  if (item.done || targetIndex < 0 || targetIndex >= group.length) return null;
  const otherItems = group.filter(({ id }) => id !== item.id);
  return { afterId: otherItems[targetIndex - 1]?.id ?? null };
}
