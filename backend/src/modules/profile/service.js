import { mergeProfileChanges } from '@kissmile/core';
import { announceToCouple } from '../../support/announce.js';
import { getToday, now } from '../../support/clock.js';
import { Refusal } from '../../support/refusal.js';
import { scheduleCycleReminder } from '../cycles/index.js';
import { deleteNotificationsAbout } from '../notifications/index.js';
import { describeAccount, lockUsers } from '../people/index.js';

async function rescheduleReminders(db, user) {
  await scheduleCycleReminder(db, user);
  if (user.coupleId)
    await db.jobs.add('processAllDayReminders', { coupleId: user.coupleId }, { runAt: now() });
}

export async function updateProfile(db, caller, changes) {
  const [previous] = await lockUsers(db, [caller.id]);
  const merged = mergeProfileChanges(previous, changes);
  const today = getToday(merged.timeZone);
  if (changes.birthday && changes.birthday > today) throw new Refusal(422, 'future_birthday');
  if (changes.proxyMode && !merged.proxyMode) throw new Refusal(422, 'proxy_mode_unavailable');

  const user = await db.people.updateUser(caller.id, merged);
  if (user.timeZone !== previous.timeZone) await rescheduleReminders(db, user);
  // The partner's cycle reminders have the owner's id as `refId`.
  if (changes.partnerCanViewCycle === false && user.coupleId)
    await deleteNotificationsAbout(db, user, user.id);
  await announceToCouple(db, user, ['me']);
  return describeAccount(db, user);
}
