import { createAuthRepository } from './auth-repository.js';
import { createCardRepository } from './card-repository.js';
import { createCouponRepository, createRedemptionRepository } from './coupon-repositories.js';
import { createCycleDayRepository } from './cycle-day-repository.js';
import { createEventRepository } from './event-repository.js';
import { createInviteRepository } from './invite-repository.js';
import { createNotificationRepository } from './notification-repository.js';
import { createPeopleRepository } from './people-repository.js';
import { createPlaceRepository } from './place-repository.js';
import { createRecapRepository } from './recap-repository.js';
import { createReceiptRepository } from './receipt-repository.js';
import { createRewardRepository } from './reward-repository.js';
import { createRoutePointRepository } from './route-point-repository.js';
import {
  createItemCategoryRepository,
  createPhotoRepository,
  createWishItemRepository,
} from './shopping-repositories.js';
import { createTaskRepository } from './task-repository.js';

/** The unique key of each table. */
export const TABLE_KEYS = {
  cards: ['id'],
  coinEntries: ['userId', 'reason', 'refId'],
  couples: ['id'],
  coupons: ['id'],
  cycleDays: ['id'],
  events: ['id'],
  formerMembers: ['userId', 'coupleId'],
  invites: ['code'],
  itemCategories: ['id'],
  jobs: ['key'],
  medals: ['userId', 'code'],
  notifications: ['id'],
  photos: ['id'],
  places: ['id'],
  receipts: ['userId', 'key'],
  redemptions: ['id'],
  rideTotals: ['userId'],
  routePoints: ['taskId', 'seq'],
  sessions: ['id'],
  signInCodes: ['authId'],
  tasks: ['id'],
  users: ['id'],
  wishItems: ['id'],
};

/** The twins of the backend's repository.js files. Transactions run one by one, so none locks. */
export const repositoriesOver = (tables) => ({
  auth: createAuthRepository(tables),
  cards: createCardRepository(tables),
  coupons: createCouponRepository(tables),
  cycleDays: createCycleDayRepository(tables),
  events: createEventRepository(tables),
  invites: createInviteRepository(tables),
  itemCategories: createItemCategoryRepository(tables),
  notifications: createNotificationRepository(tables),
  people: createPeopleRepository(tables),
  photos: createPhotoRepository(tables),
  places: createPlaceRepository(tables),
  recap: createRecapRepository(tables),
  receipts: createReceiptRepository(tables),
  redemptions: createRedemptionRepository(tables),
  rewards: createRewardRepository(tables),
  routePoints: createRoutePointRepository(tables),
  tasks: createTaskRepository(tables),
  wishItems: createWishItemRepository(tables),
});
