export { createRewardRepository } from './repository.js';
export { coinEntrySchema, registerRewardRoutes } from './routes.js';
export {
  getBalance,
  chargeRedemption,
  listCoins,
  listMedals,
  refundRedemption,
  rewardPurchase,
  rewardRide,
} from './service.js';
