import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { createAuthRepository } from '../../modules/auth/index.js';
import { createCardRepository } from '../../modules/cards/index.js';
import { createCouponRepository, createRedemptionRepository } from '../../modules/coupons/index.js';
import { createCycleDayRepository } from '../../modules/cycles/index.js';
import { createEventRepository } from '../../modules/events/index.js';
import { createItemCategoryRepository } from '../../modules/item-categories/index.js';
import { createNotificationRepository } from '../../modules/notifications/index.js';
import { createInviteRepository } from '../../modules/pairing/index.js';
import { createPeopleRepository } from '../../modules/people/index.js';
import { createPhotoRepository } from '../../modules/photos/index.js';
import { createPlaceRepository } from '../../modules/places/index.js';
import { createRecapRepository } from '../../modules/recap/index.js';
import { createRewardRepository } from '../../modules/rewards/index.js';
import { createRoutePointRepository } from '../../modules/route-points/index.js';
import { createTaskRepository } from '../../modules/tasks/index.js';
import { createWishItemRepository } from '../../modules/wish-items/index.js';
import { createReceiptRepository } from '../../modules/writes/index.js';
import { createJobQueue, startWorker } from './job-queue.js';
import { createLivePublisher, listen } from './live-channel.js';
import { migrate } from './migrate.js';
import { createPool } from './pool.js';
import { createSql } from './sql.js';
import { QUERY_TIMEOUT_MS, rethrowStoreError, runStatement, runTransaction } from './statements.js';

const createRepositories = (sql) => ({
  auth: createAuthRepository(sql),
  cards: createCardRepository(sql),
  coupons: createCouponRepository(sql),
  cycleDays: createCycleDayRepository(sql),
  events: createEventRepository(sql),
  invites: createInviteRepository(sql),
  itemCategories: createItemCategoryRepository(sql),
  jobs: createJobQueue(sql),
  live: createLivePublisher(sql),
  notifications: createNotificationRepository(sql),
  people: createPeopleRepository(sql),
  photos: createPhotoRepository(sql),
  places: createPlaceRepository(sql),
  recap: createRecapRepository(sql),
  receipts: createReceiptRepository(sql),
  redemptions: createRedemptionRepository(sql),
  rewards: createRewardRepository(sql),
  routePoints: createRoutePointRepository(sql),
  tasks: createTaskRepository(sql),
  wishItems: createWishItemRepository(sql),
});

/** Migrates the database and returns the repositories, on their own and inside `transaction`. */
export async function createPostgresStore(url) {
  const pool = createPool(url, { max: 10 });
  // Rate limits are spent while a transaction holds a connection. From one pool, a burst of
  // such transactions would take every connection and then wait for another.
  const sidePool = createPool(url, { max: 8, query_timeout: QUERY_TIMEOUT_MS });
  const closing = new AbortController();
  const runOnPool = (statement) => runStatement(pool, statement);
  const sql = createSql({ query: runOnPool, execute: runOnPool });
  let worker;

  await migrate(pool);

  return {
    ...createRepositories(sql),

    transaction: (work) =>
      runTransaction(pool, (pipeline) => work(createRepositories(createSql(pipeline)))),

    ping: () => sql.rows`SELECT 1`,

    listen: (handlers) => listen(sidePool, handlers, closing.signal),

    async work(jobs, log) {
      worker = await startWorker(sidePool, jobs, log);
    },

    createLimiter: (options) =>
      new RateLimiterPostgres({
        ...options,
        storeClient: { query: (statement) => sidePool.query(statement).catch(rethrowStoreError) },
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
      }),

    async close() {
      closing.abort();
      await worker?.stop();
      await Promise.all([pool.end(), sidePool.end()]);
    },
  };
}
