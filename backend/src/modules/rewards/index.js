export { createRewardRepository } from './repository.js';
export { rewardRoutes } from './routes.js';
export { balanceOf, rewardRide } from './service.js';
