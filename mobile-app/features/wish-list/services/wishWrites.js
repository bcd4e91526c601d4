import { toInstant } from '@kissmile/core';
import { v4 as createId } from 'uuid';

// One lane for the whole list: adds and moves depend on the order of earlier writes.
const LANES = ['wish-items'];

/** Without `category`, the server uses the one that the couple last chose for `text`. */
export function createWishAddWrite({ user, couple }, { text, category }) {
  const id = createId();
  return {
    kind: 'wish.add',
    rowId: id,
    coupleId: couple.id,
    actorId: user.id,
    lanes: LANES,
    request: { method: 'POST', url: '/wish-items', data: { id, text, category } },
    itemCategory: category && { text, category },
    typed: { text },
  };
}

/** `changes` may hold `text`, `category` and `afterId`. */
export function createWishUpdateWrite(item, changes) {
  const { text, category } = changes;
  return {
    kind: 'wish.update',
    rowId: item.id,
    coupleId: item.coupleId,
    lanes: LANES,
    request: { method: 'PATCH', url: `/wish-items/${item.id}`, data: changes },
    itemCategory: category && { text: text ?? item.text, category },
    typed: text && { text },
  };
}

export function createWishDoneWrite(item, actorId, done) {
  const changes = done
    ? { done, at: toInstant(Date.now()) }
    : { done, expectedDoneBy: item.doneBy ?? undefined };
  return { ...createWishUpdateWrite(item, changes), actorId };
}

export const createWishDeleteWrite = (item) => ({
  kind: 'wish.delete',
  rowId: item.id,
  coupleId: item.coupleId,
  lanes: LANES,
  request: { method: 'DELETE', url: `/wish-items/${item.id}` },
});
