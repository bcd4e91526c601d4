export { createRewardRepository } from './repository.js';
export { registerRewardRoutes } from './routes.js';
export { balanceOf, rewardPurchase, rewardRide } from './service.js';
