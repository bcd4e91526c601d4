import { BOTTLE_DELAY_MS, clampTapTime, getDeliveryTime } from '@kissmile/core';
import { v7 as createId } from 'uuid';
import { announce, announceToCouple } from '../../support/announce.js';
import { fromNow, now } from '../../support/clock.js';
import { ownRow, requireRepeatedCreate } from '../../support/membership.js';
import { cursorBy, toPage } from '../../support/paging.js';
import { Refusal } from '../../support/refusal.js';
import { notifyUser } from '../notifications/index.js';
import { requireOpenOccasion } from './occasion.js';

const getDeliveryJobKey = (card) => `card-delivery/${card.id}`;

function hideBottleSender(card, viewer) {
  const isAnonymous = card.kind === 'bottle' && card.senderId !== viewer.id;
  return isAnonymous ? { ...card, senderId: null } : card;
}

export async function findCard(db, caller, id) {
  const card = ownRow(caller, await db.cards.find(id), 'no_such_card');
  // The same response as for an unknown id, so that an undelivered bottle leaves no trace.
  if (card.senderId !== caller.id && card.deliverAt > now()) throw new Refusal(404, 'no_such_card');
  return hideBottleSender(card, caller);
}

export async function listCards(db, caller, { box, ...page }) {
  if (box === 'sent') {
    const cards = await db.cards.listSent(caller.coupleId, caller.id, page);
    return toPage(cards, page.limit, cursorBy('sentAt'));
  }
  const instant = now();
  const cards = await db.cards.listDelivered(caller.coupleId, caller.id, instant, page);
  const { unreadCount } = await db.cards.countUnread(caller.coupleId, caller.id, instant);
  const items = cards.map((card) => hideBottleSender(card, caller));
  return { ...toPage(items, page.limit, cursorBy('deliverAt')), unreadCount };
}

export async function sendCard(db, caller, request) {
  const { id = createId(), kind, body, sticker, at } = request;
  const occasion = kind === 'holiday' ? await requireOpenOccasion(db, caller, request) : null;
  // A bottle's delay counts from the tap, but never ends before the request arrives.
  const sentAt =
    kind === 'bottle'
      ? clampTapTime(at, { earliest: fromNow(-BOTTLE_DELAY_MS), now: now() })
      : now();
  const card = {
    id,
    coupleId: caller.coupleId,
    senderId: caller.id,
    recipientId: caller.partnerId,
    kind,
    occasion: occasion?.id ?? null,
    occasionTitle: occasion?.title ?? null,
    body,
    sticker: sticker || null,
    sentAt,
    deliverAt: getDeliveryTime(kind, sentAt),
    isNotified: false,
    readAt: null,
  };
  if (!(await db.cards.addIfNew(card)))
    return requireRepeatedCreate(caller, await db.cards.find(id), 'senderId');

  await announce(db, [caller.id], ['cards']);
  if (card.deliverAt === sentAt) await deliverCard(db, id);
  else await scheduleDelivery(db, card);
  return card;
}

function scheduleDelivery(db, card) {
  const options = { runAt: card.deliverAt, key: getDeliveryJobKey(card) };
  return db.jobs.add('deliverCard', { cardId: card.id }, options);
}

/** The cards lose their recipient but are kept, so that the sender's export still holds them. */
export async function cancelUndeliveredCards(db, coupleId) {
  const cards = await db.cards.clearUndeliveredRecipients(coupleId, now());
  await db.jobs.remove(cards.map(getDeliveryJobKey));
}

/** Notifies the recipient of card `cardId`. A retried job notifies no second time. */
export async function deliverCard(db, cardId) {
  const card = await db.cards.markNotified(cardId);
  if (!card?.recipientId) return;
  await announce(db, [card.recipientId], ['cards']);
  const recipient = { id: card.recipientId, coupleId: card.coupleId };
  await notifyUser(db, recipient, { kind: `card_${card.kind}`, refId: card.id });
}

export async function setCardRead(db, caller, id, isRead) {
  const card = await findCard(db, caller, id);
  if (card.recipientId !== caller.id) throw new Refusal(403, 'recipient_only');
  if (isRead === Boolean(card.readAt)) return card;

  const saved = await db.cards.update(id, { readAt: isRead ? now() : null });
  await announceToCouple(db, caller, ['cards']);
  return hideBottleSender(saved, caller);
}
