export { couponOutcomes, createCouponsQuery, createOwedQuery } from './couponQueries.js';
export {
  applyUnsentCouponWrites,
  applyUnsentRedemptionWrites,
  createCouponAddWrite,
  createCouponDeleteWrite,
  createCouponUpdateWrite,
  createRedeemWrite,
  createRedemptionEndWrite,
} from './couponWrites.js';
