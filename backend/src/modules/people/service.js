import {
  DAY_MS,
  DEFAULT_CAR_EMOJIS,
  DEFAULT_THEME_COLOR,
  getNotificationSwitches,
  SHARED_ROW_RETENTION_DAYS,
  toInstant,
} from '@kissmile/core';
import { v7 as newId } from 'uuid';
import { announceToCouple } from '../../support/announce.js';
import { now } from '../../support/clock.js';
import { getBalance } from '../rewards/index.js';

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
    proxyMode: false,
    partnerCanViewCycle: true,
    notificationSwitches: {},
    cycleLogVersion: 0,
    createdAt: now(),
  });
  return db.people.findUserByAuthId(authId);
}

/** Holds these people's rows until the transaction ends, and returns them in the order asked. */
export async function lockUsers(db, ids) {
  const users = await db.people.lockUsers(ids);
  return ids.map((id) => users.find((user) => user.id === id));
}

export const getCoupleDeletionTime = ({ endedAt }) =>
  toInstant(Date.parse(endedAt) + SHARED_ROW_RETENTION_DAYS * DAY_MS);

export async function listExportableCouples(db, userId) {
  const couples = await db.people.listFormerCouples(userId);
  return couples
    .map((couple) => ({ ...couple, exportableUntil: getCoupleDeletionTime(couple) }))
    .filter(({ exportableUntil }) => exportableUntil > now());
}

export async function describeAccount(db, person) {
  const addBalance = async (user) => ({ ...user, coinBalance: await getBalance(db, user.id) });
  const user = {
    ...(await addBalance(person)),
    notificationSwitches: getNotificationSwitches(person),
  };
  // A write's receipt stores this result for longer than an ex-partner's id and pet names may stay.
  const formerCouples = (await listExportableCouples(db, user.id)).map(
    ({ endedAt, exportableUntil }) => ({ endedAt, exportableUntil }),
  );
  // The partner may have deleted their account since `person` was read.
  const partner = user.partnerId && (await db.people.findUser(user.partnerId));
  if (!partner) return { user, partner: null, couple: null, formerCouples };
  return {
    user,
    partner: await addBalance(partner),
    couple: {
      ...(await db.people.findCouple(user.coupleId)),
      memberIds: [user.id, user.partnerId].sort(),
    },
    formerCouples,
  };
}

/** Makes a new couple of two locked, unpaired people, and returns the joiner as they now are. */
export async function formCouple(db, joiner, inviter) {
  const coupleId = newId();
  await db.people.addCouple({
    id: coupleId,
    pairedAt: now(),
    endedAt: null,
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
