import { LIVE_ACCOUNT_DELETED } from '@kissmile/core';
import { Refusal } from '../../support/refusal.js';
import { closeAllSessions } from '../auth/index.js';
import { cancelCycleReminder } from '../cycles/index.js';
import { cancelPushesTo } from '../notifications/index.js';
import { deleteCoupleEarly, endCouple } from '../pairing/index.js';
import { lockUsers } from '../people/index.js';

const omitKey = (record, omittedKey) =>
  Object.fromEntries(Object.entries(record).filter(([key]) => key !== omittedKey));

/** Removes what no foreign key reaches: `userId`'s id and text inside the ex-partner's rows. */
async function removeUserFromCouple(db, couple, userId) {
  await db.people.updateCouple(couple.id, {
    // One pet name is the user's own, and the user may have written the other.
    petNames: {},
    carEmoji: omitKey(couple.carEmoji, userId),
  });
  await db.cards.clearOccasionsOf(couple.id, userId);
  await db.receipts.deleteByCouple(couple.id);
}

export async function deleteAccount(db, limits, caller) {
  const [user] = await lockUsers(db, [caller.id]);
  if (!user) return;
  // The user has paired since the request began, so the new couple is not locked.
  if (user.coupleId !== caller.coupleId) throw new Refusal(409, 'pairing_changed');
  if (user.coupleId) await endCouple(db, user);

  const formerCouples = await db.people.listFormerCouples(user.id);
  for (const couple of formerCouples) await removeUserFromCouple(db, couple, user.id);
  await db.routePoints.deleteRecordedBy(user.id);
  await db.tasks.clearCancelReasonsBy(user.id);
  await db.redemptions.clearTitlesBy(user.id);
  await db.auth.deleteCode(user.authId);
  await cancelCycleReminder(db, user.id);
  await cancelPushesTo(db, user);
  await closeAllSessions(db, user.id, LIVE_ACCOUNT_DELETED);
  // Foreign keys delete the rows that the user created, and set other references to null.
  await db.people.deleteUser(user.id);

  for (const { id } of formerCouples) {
    if (!(await db.people.findFormerMember(id))) await deleteCoupleEarly(db, id);
  }
  await limits.deleteCounters([user.id, user.authId]);
}
