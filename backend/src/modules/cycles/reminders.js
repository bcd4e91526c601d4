import { getCycleReminderTime } from '@kissmile/core';
import { v5 as createNameBasedId } from 'uuid';
import { getToday, now } from '../../support/clock.js';
import { notifyUser } from '../notifications/index.js';
import { lockUsers } from '../people/index.js';
import { canViewCycleLog } from './access.js';
import { loadForecast } from './forecast.js';

const getJobKey = (ownerId) => `cycle-reminder/${ownerId}`;

/** Schedules or moves `owner`'s one job. A job for an outdated `nextStart` sends nothing. */
export async function scheduleCycleReminder(db, owner) {
  const { nextStart } = await loadForecast(db, owner);
  if (!nextStart) return;
  const runAt = getCycleReminderTime(nextStart, owner.timeZone);
  if (runAt <= now()) return;
  const payload = { ownerId: owner.id, nextStart };
  await db.jobs.add('sendCycleReminder', payload, { runAt, key: getJobKey(owner.id) });
}

export const cancelCycleReminder = (db, ownerId) => db.jobs.remove([getJobKey(ownerId)]);

export async function sendCycleReminder(db, { ownerId, nextStart }) {
  const [owner] = await lockUsers(db, [ownerId]);
  if (!owner || getToday(owner.timeZone) > nextStart) return;
  if ((await loadForecast(db, owner)).nextStart !== nextStart) return;

  const sendReminder = (recipient) =>
    notifyUser(db, recipient, {
      // The id limits each recipient to one reminder for each predicted start.
      id: createNameBasedId(`${ownerId}/${nextStart}`, recipient.id),
      kind: 'cycle_reminder',
      refId: ownerId,
      subject: nextStart,
    });
  // The owner's reminder belongs to no couple, so it outlives this one.
  await sendReminder({ id: ownerId, coupleId: null });
  const partner = owner.partnerId && (await db.people.findUser(owner.partnerId));
  if (partner?.proxyMode && canViewCycleLog(partner, owner)) await sendReminder(partner);
}
