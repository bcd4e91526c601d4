import { shallow } from 'zustand/vanilla/shallow';
import { ME_KEY, meQuery } from '../../profile/services/index.js';

/**
 * Discards every cached row and fetches those in use again. The outbox and drafts are untouched.
 * Rejects before discarding anything if `/me` cannot be fetched, so an offline phone keeps its rows.
 */
export async function reloadCache({ api, cache }) {
  const me = await meQuery(api).queryFn();
  await cache.removeWhere((queryKey) => !shallow(queryKey, ME_KEY));
  await cache.put(ME_KEY, me);
  await cache.refreshAll();
}
