import { cacheSavedRow, removeCachedRow } from '../../../services/cachedRows.js';
import { fetchAllPages } from '../../../services/pages.js';
import { ME_KEY } from '../../profile/services/index.js';

const OFFERS_KEY = ['coupons', 'offers'];
const OWED_KEY = ['coupons', 'owed'];

export const createCouponsQuery = (api) => ({
  queryKey: OFFERS_KEY,
  queryFn: () => fetchAllPages((page) => api.get('/coupons', page)),
});

export const createOwedQuery = (api) => ({
  queryKey: OWED_KEY,
  queryFn: () => fetchAllPages((page) => api.get('/redemptions', { ...page, status: 'owed' })),
});

const cacheSavedCoupon = (cache, saved) => cacheSavedRow(cache, OFFERS_KEY, saved);

async function cacheSavedRedemption(cache, { coinBalance, ...saved }) {
  // Updated together, because the displayed balance is computed from both.
  await Promise.all([
    cache.put(ME_KEY, (me) => me && { ...me, user: { ...me.user, coinBalance } }),
    saved.state === 'owed'
      ? cacheSavedRow(cache, OWED_KEY, saved)
      : removeCachedRow(cache, OWED_KEY, saved.id),
  ]);
  cache.scheduleRefresh('me');
  cache.scheduleRefresh('rewards');
}

export const couponOutcomes = {
  'coupon.add': cacheSavedCoupon,
  'coupon.update': cacheSavedCoupon,
  'coupon.delete': (cache, response, { rowId }) => removeCachedRow(cache, OFFERS_KEY, rowId),
  'redemption.add': cacheSavedRedemption,
  'redemption.end': cacheSavedRedemption,
};
