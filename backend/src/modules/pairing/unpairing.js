import { announceToCouple } from '../../support/announce.js';
import { now } from '../../support/clock.js';
import { Refusal } from '../../support/refusal.js';
import { cancelUndeliveredCards } from '../cards/index.js';
import { cancelOwedRedemptions } from '../coupons/index.js';
import { cancelEventReminders } from '../events/index.js';
import { deleteCoupleNotifications, scheduleAccountChangePush } from '../notifications/index.js';
import { describeAccount, getCoupleDeletionTime } from '../people/index.js';
import { cancelOpenTasks } from '../tasks/index.js';

// Viewing ends too, so that a later partner sees the period log only once its owner allows it.
const UNPAIRED_USER = {
  coupleId: null,
  partnerId: null,
  proxyMode: false,
  partnerCanViewCycle: false,
};

const getDeletionJobKey = (coupleId) => `couple-deletion/${coupleId}`;

/** Ends `member`'s couple. The transaction must hold that couple's exclusive lock. */
export async function endCouple(db, member) {
  const { coupleId } = member;
  await cancelOpenTasks(db, member);
  await cancelOwedRedemptions(db, coupleId);
  await cancelUndeliveredCards(db, coupleId);
  await cancelEventReminders(db, coupleId);
  await deleteCoupleNotifications(db, coupleId);
  await db.itemCategories.deleteByCouple(coupleId);

  for (const userId of [member.id, member.partnerId].sort()) {
    await db.people.updateUser(userId, UNPAIRED_USER);
    await db.people.addFormerMember({ userId, coupleId });
  }
  const couple = await db.people.updateCouple(coupleId, { endedAt: now() });
  await db.jobs.add(
    'deleteCouple',
    { coupleId },
    { runAt: getCoupleDeletionTime(couple), key: getDeletionJobKey(coupleId) },
  );
  await announceToCouple(db, member, ['me']);
  await scheduleAccountChangePush(db, { id: member.partnerId }, { isSilent: false });
  // For any other phone of `member`, which holds the couple's rows and reminders too.
  await scheduleAccountChangePush(db, member, { isSilent: true });
}

export async function unpairUser(db, caller) {
  if (!caller.coupleId) throw new Refusal(403, 'not_paired');
  await endCouple(db, caller);
  return describeAccount(db, await db.people.findUser(caller.id));
}

/** Deletes an ended couple. Its shared rows follow through their foreign keys. */
export async function deleteCouple(db, coupleId) {
  await db.receipts.deleteByCouple(coupleId);
  await db.people.deleteCouple(coupleId);
}

export async function deleteCoupleEarly(db, coupleId) {
  await db.jobs.remove([getDeletionJobKey(coupleId)]);
  await deleteCouple(db, coupleId);
}
