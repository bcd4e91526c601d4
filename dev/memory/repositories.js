import { createCardRepository } from './card-repository.js';
import { createCouponRepository, createRedemptionRepository } from './coupon-repositories.js';
import { createCycleDayRepository } from './cycle-day-repository.js';
import { createEventRepository } from './event-repository.js';
import { createPeopleRepository } from './people-repository.js';
import { createPlaceRepository } from './place-repository.js';
import { createRecapRepository } from './recap-repository.js';
import {
  createItemCategoryRepository,
  createPhotoRepository,
  createWishItemRepository,
} from './shopping-repositories.js';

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
  auth: auth(tables),
  cards: createCardRepository(tables),
  coupons: createCouponRepository(tables),
  cycleDays: createCycleDayRepository(tables),
  events: createEventRepository(tables),
  invites: invites(tables),
  itemCategories: createItemCategoryRepository(tables),
  notifications: notifications(tables),
  people: createPeopleRepository(tables),
  photos: createPhotoRepository(tables),
  places: createPlaceRepository(tables),
  recap: createRecapRepository(tables),
  receipts: receipts(tables),
  redemptions: createRedemptionRepository(tables),
  rewards: rewards(tables),
  routePoints: routePoints(tables),
  tasks: tasks(tables),
  wishItems: createWishItemRepository(tables),
});

const auth = ({ signInCodes, sessions, users }) => ({
  replaceCode: (code) => signInCodes.put({ ...code, tries: 0 }),
  countTry: (authId) => signInCodes.update({ authId }, ({ tries }) => ({ tries: tries + 1 })),
  takeCode: (authId, codeHash) => signInCodes.remove({ authId, codeHash }),
  deleteCode: (authId) => signInCodes.remove({ authId }),
  deleteCodesBefore: (instant) => signInCodes.remove(({ expiresAt }) => expiresAt < instant),
  addSession: sessions.insert,
  async findSessionUser(tokenHash, usedSince) {
    const session = await sessions.find(
      (row) => row.tokenHash === tokenHash && row.lastUsedAt > usedSince,
    );
    return (
      session && {
        ...(await users.find({ id: session.userId })),
        sessionId: session.id,
        lastUsedAt: session.lastUsedAt,
      }
    );
  },
  findSessionWithReminder: (userId, reminderId) =>
    sessions.find((row) => row.userId === userId && row.localReminderIds?.includes(reminderId)),
  updateSession: (id, changes) => sessions.update({ id }, changes),
  deleteSession: (id) => sessions.remove({ id }),
  deleteSessionsOf: (userId) => sessions.remove({ userId }),
  deleteSessionsBefore: (instant) => sessions.remove(({ lastUsedAt }) => lastUsedAt < instant),
  clearPushToken: (pushToken) =>
    sessions.update({ pushToken }, { pushToken: null, pushPlatform: null }),
  async listPushTargets(userId) {
    const reachable = await sessions.all((row) => row.userId === userId && row.pushToken);
    return reachable.map((row) => ({ token: row.pushToken, platform: row.pushPlatform }));
  },
});

const invites = ({ invites: table }) => ({
  addIfNew: table.insertIfNew,
  find: (code) => table.find({ code }),
  findUsable: (userId, instant) =>
    table.find((row) => row.userId === userId && !row.isSpent && row.expiresAt > instant),
  spendAllOf: (userIds) =>
    table.update(({ userId }) => userIds.includes(userId), { isSpent: true }),
  deleteBefore: (instant) => table.remove(({ expiresAt }) => expiresAt < instant),
});

const notifications = ({ notifications: table }) => ({
  addIfNew: table.insertIfNew,
  find: (id) => table.find({ id }),
  list: (userId, coupleId, page) =>
    table.newestFirst(
      (row) => row.userId === userId && [null, coupleId].includes(row.coupleId),
      'createdAt',
      page,
    ),
  async deleteByCouple(coupleId) {
    const undelivered = await table.all({ coupleId, deliveredAt: null });
    await table.remove({ coupleId });
    return undelivered;
  },
  listUndelivered: (userId) => table.all({ userId, deliveredAt: null }),
  deleteByRefId: (coupleId, refId) => table.remove({ coupleId, refId }),
  stamp: (userId, ids, { deliveredAt, readAt }) =>
    table.update(
      (row) => row.userId === userId && ids.includes(row.id),
      (row) => ({ deliveredAt: row.deliveredAt ?? deliveredAt, readAt: row.readAt ?? readAt }),
    ),
});

const receipts = ({ receipts: table, couples }) => ({
  claim: table.insertIfNew,
  claimUnderSharedLock: async (receipt) =>
    (await couples.find({ id: receipt.coupleId, endedAt: null })) && table.insertIfNew(receipt),
  find: (userId, key) => table.find({ userId, key }),
  saveAnswer: (userId, key, answer) => table.update({ userId, key }, { answer }),
  deleteByCouple: (coupleId) =>
    table.remove((row) => (row.coupleId ?? row.answer?.couple?.id) === coupleId),
  deleteBefore: (instant) => table.remove(({ createdAt }) => createdAt < instant),
});

const rewards = ({ coinEntries, medals, rideTotals }) => ({
  addEntry: coinEntries.insert,
  listEntries: (userId, page) => coinEntries.newestFirst({ userId }, 'at', page),
  findBalance: async (userId) => ({
    balance: (await coinEntries.all({ userId })).reduce((sum, { amount }) => sum + amount, 0),
  }),
  addMedal: medals.insert,
  listMedals: (userId) => medals.all({ userId }),
  markCelebrated: (userId, codes) =>
    medals.update((row) => row.userId === userId && codes.includes(row.code), {
      isCelebrated: true,
    }),
  findTotals: (userId) => rideTotals.find({ userId }),
  saveTotals: (userId, totals) => rideTotals.put({ ...totals, userId }),
});

function routePoints({ routePoints: table, tasks: taskTable }) {
  const inOrder = async (taskId) => (await table.all({ taskId })).sort((a, b) => a.seq - b.seq);
  return {
    add: (taskId, points) => Promise.all(points.map((point) => table.insert({ ...point, taskId }))),
    async deleteRecordedBy(helperId) {
      for (const { id } of await taskTable.all({ helperId })) await table.remove({ taskId: id });
    },
    listAfter: async (taskId, after, limit) =>
      (await inOrder(taskId)).filter(({ seq }) => seq > after).slice(0, limit + 1),
    async listAround(taskId, firstSeq, lastSeq) {
      const points = await inOrder(taskId);
      const before = points.findLastIndex(({ seq }) => seq < firstSeq);
      const last = points.findLastIndex(({ seq }) => seq <= lastSeq);
      return points.slice(Math.max(before, 0), last + 2);
    },
  };
}

const tasks = ({ tasks: table }) => ({
  addIfNew: table.insertIfNew,
  find: (id) => table.find({ id }),
  lock: (id) => table.find({ id }),
  update: (id, changes) => table.update({ id }, changes),
  async cancelOpen(coupleId, cancelledBy, endedAt) {
    const openTasks = await table.all({ coupleId, endedAt: null });
    for (const { id, version } of openTasks)
      await table.update(
        { id },
        { state: 'cancelled', cancelledBy, endedAt, version: version + 1 },
      );
    return openTasks;
  },
  clearCancelReasonsBy: (cancelledBy) => table.update({ cancelledBy }, { cancelReason: '' }),
  listWithRoute: (coupleId) =>
    table.listAscending((row) => row.coupleId === coupleId && row.pointCount > 0, 'createdAt'),
  findUnderway: (helperId) =>
    table.find((row) => row.helperId === helperId && row.startedAt && !row.endedAt),
  listByIds: (coupleId, ids) =>
    table.all((row) => row.coupleId === coupleId && ids.includes(row.id)),
  listAll: (coupleId, page) => table.newestFirst({ coupleId }, 'createdAt', page),
  listOpen: (coupleId, page) => table.newestFirst({ coupleId, endedAt: null }, 'createdAt', page),
  listEnded: (coupleId, page) =>
    table.newestFirst((row) => row.coupleId === coupleId && row.endedAt, 'endedAt', page),
});
