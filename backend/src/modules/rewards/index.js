export { createRewardRepository } from './repository.js';
export { coinEntrySchema, registerRewardRoutes } from './routes.js';
export { balanceOf, listCoins, listMedals, rewardPurchase, rewardRide } from './service.js';
