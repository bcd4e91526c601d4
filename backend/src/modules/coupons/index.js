export { cancelOwedRedemptions, listRedemptions } from './redemptions.js';
export { createCouponRepository, createRedemptionRepository } from './repository.js';
export { registerCouponRoutes } from './routes.js';
export { couponSchema, redemptionSchema } from './schemas.js';
export { listCoupons } from './service.js';
