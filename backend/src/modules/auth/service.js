import { randomBytes, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { DAY_MS, MINUTE_MS, readCode } from '@kissmile/core';
import { getRequestLanguage, getTranslator } from '../../i18n/index.js';
import { announce } from '../../support/announce.js';
import { fromNow, now } from '../../support/clock.js';
import { spend } from '../../support/rate-limits.js';
import { Refusal } from '../../support/refusal.js';
import { randomCode } from '../../support/secrets.js';
import { describeAccount, findOrAddUser } from '../people/index.js';
import { readAddress } from './address.js';
import { openSession, sweepSessions } from './sessions.js';

const CODE_MINUTES = 10;
const CODE_TRIES = 5;

// A million codes are quickly tried against a fast hash, so this one is slow.
const hashCode = async (code, salt) => (await promisify(scrypt)(code, salt, 32)).toString('base64');

export async function sendCode({ store, mail, sms, limits }, request) {
  const { body, ip, log } = request;
  const t = getTranslator(getRequestLanguage(request));
  const { channel, authId } = readAddress(body);
  if (channel === 'phone' && !sms) throw new Refusal(422, 'sms_not_offered');
  await spend(limits.codesPerIp(ip));
  const refund = await spend(limits.codesPerAddress(authId), limits.dailyCodesPerAddress(authId));

  const code = randomCode('0123456789');
  const words = { code, minutes: CODE_MINUTES };
  const salt = randomBytes(16).toString('base64');
  const codeHash = await hashCode(code, salt);
  try {
    await (channel === 'email'
      ? mail.send({ to: authId, subject: t('signIn.subject'), text: t('signIn.mail', words) })
      : sms.send({ to: authId, text: t('signIn.sms', words) }));
  } catch (error) {
    log.warn({ err: error }, 'A sign-in code was not sent');
    await refund();
    throw error.isRecipientRefused
      ? new Refusal(422, `${channel}_refused`)
      : new Refusal(503, `${channel}_unavailable`);
  }
  // Stored last, so that a failed resend leaves the earlier code working.
  await store.auth.replaceCode({
    authId,
    salt,
    codeHash,
    expiresAt: fromNow(CODE_MINUTES * MINUTE_MS),
  });
}

/** Checks `code`, then runs `action(db)` in the transaction that consumes it. */
async function redeemCode(store, authId, code, action) {
  // Counted outside the transaction, which a wrong code rolls back.
  const pending = await store.auth.countTry(authId);
  if (!pending) throw new Refusal(422, 'wrong_code');
  if (pending.expiresAt <= now()) throw new Refusal(410, 'code_expired');
  if (pending.tries > CODE_TRIES)
    throw new Refusal(422, 'code_out_of_tries', { limit: CODE_TRIES });
  const codeHash = await hashCode(readCode(code), pending.salt);

  return store.transaction(async (db) => {
    if (!(await db.auth.takeCode(authId, codeHash))) throw new Refusal(422, 'wrong_code');
    return action(db);
  });
}

export async function verifyCode(store, body) {
  const { authId } = readAddress(body);
  return redeemCode(store, authId, body.code, async (db) => {
    const user = await findOrAddUser(db, authId);
    return { token: await openSession(db, user.id), ...(await describeAccount(db, user)) };
  });
}

export async function changeAddress(store, caller, body) {
  const { authId } = readAddress(body);
  // A repeat after a lost response succeeds, although its code has been consumed.
  if (authId === caller.authId) return describeAccount(store, caller);
  return redeemCode(store, authId, body.code, async (db) => {
    // Only whoever received the code learns that the address has an account.
    if (await db.people.findUserByAuthId(authId)) throw new Refusal(409, 'address_taken');
    await db.auth.deleteCode(caller.authId);
    await announce(db, [caller.id], ['me']);
    return describeAccount(db, await db.people.updateUser(caller.id, { authId }));
  });
}

export async function sweepSignIns(db) {
  // An expired code stays for a day, to be called expired rather than wrong.
  await db.auth.deleteCodesBefore(fromNow(-DAY_MS));
  await sweepSessions(db);
}
