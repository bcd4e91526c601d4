import { DEFAULT_CATEGORY, getItemKey } from '@kissmile/core';
import { v5 as createNameBasedId } from 'uuid';
import { now } from '../../support/clock.js';
import { cursorBy, toPage } from '../../support/paging.js';

const getRowId = (coupleId, text) => createNameBasedId(getItemKey(text), coupleId);

/** The caller must announce 'item-categories'. */
export async function saveItemCategory(db, caller, text, category) {
  await db.itemCategories.upsert({
    id: getRowId(caller.coupleId, text),
    coupleId: caller.coupleId,
    chosenBy: caller.id,
    itemKey: getItemKey(text),
    category,
    chosenAt: now(),
  });
}

export async function findItemCategory(db, caller, text) {
  const row = await db.itemCategories.find(getRowId(caller.coupleId, text));
  return row?.category ?? DEFAULT_CATEGORY;
}

export async function listItemCategories(db, caller, page) {
  const rows = await db.itemCategories.list(caller.coupleId, page);
  return toPage(rows, page.limit, cursorBy('chosenAt'));
}
