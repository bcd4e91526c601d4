import { cacheSavedRow, removeCachedRow } from '../../../services/cachedRows.js';
import { fetchAllPages } from '../../../services/queryCache.js';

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

async function cacheSavedRedemption(cache, saved) {
  if (saved.state === 'owed') await cacheSavedRow(cache, OWED_KEY, saved);
  else await removeCachedRow(cache, OWED_KEY, saved.id);
  cache.refresh('me');
  cache.refresh('rewards');
}

export const couponOutcomes = {
  'coupon.add': cacheSavedCoupon,
  'coupon.update': cacheSavedCoupon,
  'coupon.delete': (cache, response, { rowId }) => removeCachedRow(cache, OFFERS_KEY, rowId),
  'redemption.add': cacheSavedRedemption,
  'redemption.end': cacheSavedRedemption,
};
