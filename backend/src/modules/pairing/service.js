import { CODE_LENGTH, DAY_MS, readCode } from '@kissmile/core';
import { fromNow, now } from '../../support/clock.js';
import { spend } from '../../support/rate-limits.js';
import { Refusal } from '../../support/refusal.js';
import { randomCode } from '../../support/secrets.js';
import { describeAccount, formCouple, lockUsers } from '../people/index.js';

// Without I, L, O, 0 and 1, which are read as one another.
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const WELL_FORMED = new RegExp(`^[${ALPHABET}]{${CODE_LENGTH}}$`);

/** Returns the same code for as long as it is good, since it may already have been shared. */
export async function currentInvite(db, caller) {
  const [user] = await lockUsers(db, [caller.id]);
  if (user.coupleId) throw new Refusal(409, 'already_paired');
  let invite = await db.invites.findUsable(user.id, now());
  while (!invite) {
    const fresh = {
      code: randomCode(ALPHABET),
      userId: user.id,
      expiresAt: fromNow(DAY_MS),
      isSpent: false,
    };
    if (await db.invites.addIfNew(fresh)) invite = fresh;
  }
  return { inviteCode: invite.code, inviteExpiresAt: invite.expiresAt };
}

export async function pair(db, limits, { caller, body, ip }) {
  // Spent up front and refunded for a good code, so that parallel guesses count too.
  const refund = await spend(limits.invitesPerAccount(caller.id), limits.invitesPerIp(ip));
  const user = await joinByCode(db, caller, readCode(body.code));
  await refund();
  return describeAccount(db, user);
}

async function joinByCode(db, caller, code) {
  const invite = WELL_FORMED.test(code) && (await db.invites.find(code));
  if (!invite) throw new Refusal(404, 'no_such_invite');
  if (invite.userId === caller.id) throw new Refusal(422, 'own_code');

  const [joiner, inviter] = await lockUsers(db, [caller.id, invite.userId]);
  if (!joiner) throw new Refusal(401, 'signed_out');
  if (!inviter) throw new Refusal(404, 'no_such_invite');
  // Both entered each other's code, and the other was first.
  if (joiner.partnerId === inviter.id) return joiner;
  if (joiner.coupleId) throw new Refusal(409, 'already_paired');
  if (invite.isSpent || inviter.coupleId) throw new Refusal(409, 'invite_used');
  if (invite.expiresAt <= now()) throw new Refusal(410, 'code_expired');

  await db.invites.spendAllOf([joiner.id, inviter.id]);
  return formCouple(db, joiner, inviter);
}

// An expired invite stays for a month, to be called expired rather than unknown.
export const sweepInvites = (db) => db.invites.deleteBefore(fromNow(-30 * DAY_MS));
