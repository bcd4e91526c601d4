import { toInstant } from '@kissmile/core';
import { v4 as createId } from 'uuid';

export function createCardSendWrite({ user, partner, couple }, fields, typed) {
  const id = createId();
  return {
    kind: 'card.send',
    rowId: id,
    coupleId: couple.id,
    people: { senderId: user.id, recipientId: partner.id },
    lanes: [`card/${id}`],
    request: { method: 'POST', url: '/cards', data: { ...fields, id, at: toInstant(Date.now()) } },
    typed,
  };
}

export const createCardReadWrite = (card) => ({
  kind: 'card.read',
  rowId: card.id,
  coupleId: card.coupleId,
  lanes: [`card/${card.id}`],
  request: { method: 'PATCH', url: `/cards/${card.id}`, data: { read: true } },
  isQuiet: true,
  isRepeatable: true,
});

/** Returns the cards that wait in the outbox, newest first. They have no `deliverAt` yet. */
export const listUnsentCards = (waitingWrites) =>
  waitingWrites
    .filter(({ kind }) => kind === 'card.send')
    .map(({ request, people, queuedAt }) => ({
      ...request.data,
      ...people,
      sentAt: queuedAt,
      readAt: null,
      isUnsent: true,
    }))
    .reverse();

export function applyUnsentReads(cards, waitingWrites) {
  const reads = waitingWrites.filter(({ kind }) => kind === 'card.read');
  const readTimesById = new Map(reads.map(({ rowId, queuedAt }) => [rowId, queuedAt]));
  return cards.map((card) =>
    readTimesById.has(card.id) ? { ...card, readAt: readTimesById.get(card.id) } : card,
  );
}
