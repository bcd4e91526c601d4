import { usePrefetchInfiniteQuery, usePrefetchQuery, useQuery } from '@tanstack/react-query';
import { useAccount } from '../../context/AccountContext.jsx';
import { useLocale } from '../../context/LocaleContext.jsx';
import { createCardListQuery } from '../../features/cards/services/index.js';
import { createCouponsQuery } from '../../features/coupons/services/index.js';
import { useCycleLogQueries } from '../../features/cycles/index.js';
import { createItemCategoriesQuery } from '../../features/item-categories/services/index.js';
import { createPlacesQuery } from '../../features/places/services/index.js';
import { createRecapQuery } from '../../features/recap/services/index.js';
import { createCoinsQuery } from '../../features/rewards/services/index.js';
import { createDoneWishQuery } from '../../features/wish-list/services/index.js';
import { useToday } from '../../hooks/useToday.js';

/** Loads the lists that Home does not show, so that their first visit works with no signal. */
export function OfflinePrefetch() {
  const { api } = useAccount();
  const { timeZone } = useLocale();
  const currentMonth = useToday().slice(0, 7);
  usePrefetchQuery(createRecapQuery(api, currentMonth, timeZone));
  usePrefetchQuery(createItemCategoriesQuery(api));
  usePrefetchInfiniteQuery(createDoneWishQuery(api));
  usePrefetchInfiniteQuery(createCoinsQuery(api));
  usePrefetchInfiniteQuery(createCardListQuery(api, 'sent'));
  usePrefetchQuery(createPlacesQuery(api));
  // These are observed, so that the partner's changes keep them current.
  useQuery(createCouponsQuery(api));
  useCycleLogQueries();
  return null;
}
