import { LIMITS } from '@kissmile/core';
import { pageQuery } from '../../support/paging.js';
import { cardSchema, listCards } from '../cards/index.js';
import { couponSchema, listCoupons, listRedemptions, redemptionSchema } from '../coupons/index.js';
import { canViewCycleLog, cycleDaySchema, listCycleDays } from '../cycles/index.js';
import { eventSchema, listEvents } from '../events/index.js';
import { itemCategorySchema, listItemCategories } from '../item-categories/index.js';
import { listNotifications, notificationSchema } from '../notifications/index.js';
import { listPlaces, placeSchema } from '../places/index.js';
import { coinEntrySchema, listCoins, listMedals } from '../rewards/index.js';
import { listTasks, taskSchema } from '../tasks/index.js';
import { wishItemSchema } from '../wish-items/index.js';

const PAGE_SIZE = LIMITS.maxPageSize;

/** Follows `nextCursor`. `schema` drops the columns that the row's own route drops. */
async function* readPages(schema, listPage) {
  let cursor;
  do {
    const page = await listPage({ cursor, limit: PAGE_SIZE });
    yield page.items.map((row) => schema.parse(row));
    cursor = page.nextCursor;
  } while (cursor);
}

/** Pages by id, because an item that is moved meanwhile would escape a cursor on `order`. */
async function* readWishItems(db, { coupleId }) {
  const ids = (await db.wishItems.listIds(coupleId)).map(({ id }) => id);
  for (let index = 0; index < ids.length; index += PAGE_SIZE) {
    const items = await db.wishItems.listByIds(ids.slice(index, index + PAGE_SIZE));
    yield items.map((item) => wishItemSchema.parse(item));
  }
}

async function* readRoutePoints(db, { coupleId }) {
  for (const { id: taskId } of await db.tasks.listWithRoute(coupleId)) {
    const points = await db.routePoints.listAfter(taskId, -1, LIMITS.pointsPerRide);
    yield points.map((point) => ({ taskId, ...point }));
  }
}

async function* readPhotos(db, { coupleId }) {
  for (const { id } of await db.photos.listAttachedIds(coupleId)) {
    const photo = await db.photos.find(id);
    if (photo) yield [{ id, contentType: 'image/jpeg', base64: photo.jpeg.toString('base64') }];
  }
}

async function* readCycleDays(db, user) {
  for (const ownerId of [user.id, user.partnerId].filter(Boolean)) {
    // Read again, because viewing may have been turned off during a long download.
    const owner = await db.people.findUser(ownerId);
    if (owner && canViewCycleLog(user, owner))
      yield* readPages(cycleDaySchema, (page) => listCycleDays(db, user, owner, page));
  }
}

/** Returns, for each array of the archive, an async iterator over its pages of rows. */
export function createSections(db, { user, couple, formerCouples }) {
  // The routes' own list functions apply their visibility rules to the archive too.
  const readList = (schema, listRows, member, filter) =>
    readPages(schema, (page) => listRows(db, member, { ...pageQuery.parse(page), ...filter }));

  async function* readEachCouple(readRows) {
    for (const { id } of [couple, ...formerCouples].filter(Boolean))
      yield* readRows({ id: user.id, coupleId: id });
  }

  async function* readCards(member) {
    yield* readList(cardSchema, listCards, member, { box: 'inbox' });
    yield* readList(cardSchema, listCards, member, { box: 'sent' });
  }

  async function* readMedals() {
    yield (await listMedals(db, user)).items;
  }

  return {
    tasks: readEachCouple((member) => readList(taskSchema, listTasks, member, { status: 'all' })),
    wishItems: readEachCouple((member) => readWishItems(db, member)),
    itemCategories: readList(itemCategorySchema, listItemCategories, user),
    cards: readEachCouple(readCards),
    events: readEachCouple((member) => readList(eventSchema, listEvents, member)),
    coupons: readEachCouple((member) => readList(couponSchema, listCoupons, member)),
    redemptions: readEachCouple((member) => readList(redemptionSchema, listRedemptions, member)),
    places: readList(placeSchema, listPlaces, user),
    cycleDays: readCycleDays(db, user),
    coins: readList(coinEntrySchema.omit({ task: true, couponTitle: true }), listCoins, user),
    medals: readMedals(),
    notifications: readList(notificationSchema, listNotifications, user),
    routePoints: readEachCouple((member) => readRoutePoints(db, member)),
    photos: readEachCouple((member) => readPhotos(db, member)),
  };
}
