import { mergeThemeChanges } from '@kissmile/core';
import { announceToCouple } from '../../support/announce.js';
import { getToday } from '../../support/clock.js';
import { Refusal } from '../../support/refusal.js';

export async function updateTheme(db, caller, changes) {
  const memberIds = [caller.id, caller.partnerId].sort();
  const userIds = Object.keys({ ...changes.petNames, ...changes.carEmoji });
  if (userIds.some((id) => !memberIds.includes(id))) throw new Refusal(422, 'members_only');
  if (changes.startDate && changes.startDate > getToday(caller.timeZone))
    throw new Refusal(422, 'future_start_date');

  const couple = await db.people.lockCouple(caller.coupleId);
  const saved = await db.people.updateCouple(couple.id, mergeThemeChanges(couple, changes));
  await announceToCouple(db, caller, ['me']);
  return { ...saved, memberIds };
}
