import { getItemKey, LIMITS } from '@kissmile/core';

/** Caches the newest choices only. The server looks up older ones when an item is added. */
export const createItemCategoriesQuery = (api) => ({
  queryKey: ['item-categories'],
  queryFn: async () => (await api.get('/item-categories', { limit: LIMITS.maxPageSize })).items,
});

/** Returns the category last chosen for `text`, in `waitingWrites` or `savedRows`, or undefined. */
export function findCategory(text, savedRows, waitingWrites) {
  const itemKey = getItemKey(text);
  const unsentWrite = waitingWrites.findLast(
    ({ itemCategory }) => itemCategory && getItemKey(itemCategory.text) === itemKey,
  );
  return (unsentWrite?.itemCategory ?? savedRows.find((row) => row.itemKey === itemKey))?.category;
}
