import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount, useWaitingWritesOfKind } from '../../../context/AccountContext.jsx';
import { itemsOf } from '../../../services/pages.js';
import { createDoneWishQuery, createOpenWishQuery, selectWishItems } from '../services/index.js';

export function useWishItems() {
  const { api } = useAccount();
  const openQuery = useQuery(createOpenWishQuery(api));
  const doneQuery = useInfiniteQuery({ ...createDoneWishQuery(api), subscribed: useIsFocused() });
  const waitingWrites = useWaitingWritesOfKind('wish.');
  const { openItems, doneItems } = useMemo(
    () =>
      selectWishItems(
        [...(openQuery.data ?? []), ...(itemsOf(doneQuery.data) ?? [])],
        waitingWrites,
      ),
    [openQuery.data, doneQuery.data, waitingWrites],
  );
  return { openQuery, doneQuery, openItems, doneItems };
}

/** Also keeps the open list cached, so that it is on the phone before the signal is lost. */
export function useOpenWishCount() {
  const { data: serverItems = [] } = useQuery(createOpenWishQuery(useAccount().api));
  return selectWishItems(serverItems, useWaitingWritesOfKind('wish.')).openItems.length;
}
