import { DEFAULT_CAR_EMOJIS, DEFAULT_THEME_COLOR, getWallClock } from '@kissmile/core';
import { v7 as newId } from 'uuid';
import { announce, announceToCouple } from '../../support/announce.js';
import { now } from '../../support/clock.js';
import { Refusal } from '../../support/refusal.js';
import { balanceOf } from '../rewards/index.js';

export async function findOrAddUser(db, authId) {
  await db.people.addUserIfNew({
    id: newId(),
    authId,
    nickname: null,
    gender: null,
    birthday: null,
    timeZone: 'UTC',
    locale: 'en',
    coupleId: null,
    partnerId: null,
    createdAt: now(),
  });
  return db.people.findUserByAuthId(authId);
}

/** Holds these people's rows until the transaction ends, and returns them in the order asked. */
export async function lockUsers(db, ids) {
  const users = await db.people.lockUsers(ids);
  return ids.map((id) => users.find((user) => user.id === id));
}

export async function describeAccount(db, person) {
  const withBalance = async (user) => ({ ...user, coinBalance: await balanceOf(db, user.id) });
  const user = await withBalance(person);
  if (!user.coupleId) return { user, partner: null, couple: null };
  return {
    user,
    partner: await withBalance(await db.people.findUser(user.partnerId)),
    couple: {
      ...(await db.people.findCouple(user.coupleId)),
      memberIds: [user.id, user.partnerId].sort(),
    },
  };
}

export async function updateProfile(db, caller, changes) {
  const today = getWallClock(now(), changes.timeZone ?? caller.timeZone).date;
  if (changes.birthday && changes.birthday > today) throw new Refusal(422, 'future_birthday');
  const user = await db.people.updateUser(caller.id, changes);
  if (user.coupleId && user.timeZone !== caller.timeZone)
    await db.jobs.add('processAllDayReminders', { coupleId: user.coupleId }, { runAt: now() });
  await (user.coupleId ? announceToCouple(db, user, ['me']) : announce(db, [user.id], ['me']));
  return describeAccount(db, user);
}

/** Makes a new couple of two locked, unpaired people, and returns the joiner as they now are. */
export async function formCouple(db, joiner, inviter) {
  const coupleId = newId();
  await db.people.addCouple({
    id: coupleId,
    pairedAt: now(),
    startDate: null,
    themeColor: DEFAULT_THEME_COLOR,
    petNames: {},
    carEmoji: { [joiner.id]: DEFAULT_CAR_EMOJIS[0], [inviter.id]: DEFAULT_CAR_EMOJIS[1] },
  });
  await db.people.updateUser(inviter.id, { coupleId, partnerId: joiner.id });
  const joined = await db.people.updateUser(joiner.id, { coupleId, partnerId: inviter.id });
  await announceToCouple(db, joined, ['me']);
  return joined;
}
