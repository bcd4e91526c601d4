import { LIMITS } from '@kissmile/core';

/** Options for `useInfiniteQuery` over one of the server's lists. */
export const pagedQuery = (queryKey, fetchPage) => ({
  queryKey,
  queryFn: ({ pageParam, client }) => fetchPage({ cursor: pageParam }, client),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
});

export const itemsOf = (paged) => paged?.pages.flatMap((page) => page.items);

/** Follows `nextCursor` to the end of a list, and returns all of its items. */
export async function fetchAllPages(fetchPage) {
  const items = [];
  let cursor;
  do {
    const page = await fetchPage({ limit: LIMITS.maxPageSize, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export function removeFromPages({ pages, pageParams }, id) {
  const removeItem = (page) => ({ ...page, items: page.items.filter((item) => item.id !== id) });
  return { pages: pages.map(removeItem), pageParams };
}

/** Puts `item` first on the first page, and removes any other copy of it. */
export function prependToPages(paged, item) {
  const [firstPage, ...laterPages] = removeFromPages(paged, item.id).pages;
  return { ...paged, pages: [{ ...firstPage, items: [item, ...firstPage.items] }, ...laterPages] };
}

export const keepFirstPage = (data) =>
  data?.pages ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;
