import { useQuery } from '@tanstack/react-query';
import { useAccount, useWaitingWrites } from '../../../context/AccountContext.jsx';
import { createItemCategoriesQuery, findCategory } from '../services/index.js';

/** Returns a function from an item's text to the category last chosen for it, or undefined. */
export function useCategoryLookup() {
  const { data: savedRows = [] } = useQuery(createItemCategoriesQuery(useAccount().api));
  const waitingWrites = useWaitingWrites(({ itemCategory }) => Boolean(itemCategory));
  return (text) => findCategory(text, savedRows, waitingWrites);
}
