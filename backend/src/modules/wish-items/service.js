import { clampTapTime, getDoneChanges, ORDER_GAP } from '@kissmile/core';
import { v7 as createId } from 'uuid';
import { announceToCouple } from '../../support/announce.js';
import { now } from '../../support/clock.js';
import { ownRow, requireRepeatedCreate } from '../../support/membership.js';
import { cursorBy, toPage } from '../../support/paging.js';
import { findItemCategory, saveItemCategory } from '../item-categories/index.js';
import { deleteNotificationsAbout, notifyPartner } from '../notifications/index.js';
import { allocateOrderAfter } from './ordering.js';

const lockWishItem = async (db, caller, id) =>
  ownRow(caller, await db.wishItems.lock(id), 'no_such_wish_item');

export async function listWishItems(db, caller, { done, ...page }) {
  if (done) {
    const items = await db.wishItems.listDone(caller.coupleId, page);
    return toPage(items, page.limit, cursorBy('doneAt'));
  }
  const listItems = done === false ? db.wishItems.listOpen : db.wishItems.listAll;
  return toPage(await listItems(caller.coupleId, page), page.limit, cursorBy('order'));
}

export async function addWishItem(db, caller, { id = createId(), text, category }) {
  const item = {
    id,
    coupleId: caller.coupleId,
    addedBy: caller.id,
    category: category ?? (await findItemCategory(db, caller, text)),
    text,
    done: false,
    doneBy: null,
    doneAt: null,
    version: 1,
    createdAt: now(),
  };
  const appended = await db.wishItems.appendIfNew(item, ORDER_GAP);
  if (!appended) return requireRepeatedCreate(caller, await db.wishItems.find(id), 'addedBy');

  if (category) await saveItemCategory(db, caller, text, category);
  await announceToCouple(db, caller, category ? ['wish-items', 'item-categories'] : ['wish-items']);
  return { ...item, order: appended.order };
}

export async function updateWishItem(db, caller, id, request) {
  const item = await lockWishItem(db, caller, id);
  const { text = item.text, category = item.category, afterId, at } = request;
  const doneChanges = getDoneChanges(item, request, caller.id, clampTapTime(at, { now: now() }));
  const isEdited = text !== item.text || category !== item.category;
  const isMoved = afterId !== undefined;
  if (!isEdited && !isMoved && doneChanges.done === undefined) return item;

  const saved = await db.wishItems.update(id, {
    text,
    category,
    order: isMoved ? await allocateOrderAfter(db, item, afterId) : item.order,
    ...doneChanges,
    version: item.version + 1,
  });
  if (request.category) await saveItemCategory(db, caller, text, category);
  await announceToCouple(
    db,
    caller,
    request.category ? ['wish-items', 'item-categories'] : ['wish-items'],
  );
  if (doneChanges.done === true)
    await notifyPartner(db, caller, { kind: 'wish_done', refId: id, subject: text });
  if (doneChanges.done === false) await deleteNotificationsAbout(db, caller, id);
  return saved;
}

export async function deleteWishItem(db, caller, id) {
  await lockWishItem(db, caller, id);
  await db.wishItems.delete(id);
  await deleteNotificationsAbout(db, caller, id);
  await announceToCouple(db, caller, ['wish-items']);
}
