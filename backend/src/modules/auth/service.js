import { randomBytes, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { DAY_MS, MINUTE_MS, readCode } from '@kissmile/core';
import { t } from '../../i18n/index.js';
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

export async function sendCode({ store, mail, sms, limits }, { body, ip, log }) {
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

export async function verifyCode(store, body) {
  const { authId } = readAddress(body);
  // Counted outside the transaction, which a wrong code rolls back.
  const pending = await store.auth.countTry(authId);
  if (!pending) throw new Refusal(422, 'wrong_code');
  if (pending.expiresAt <= now()) throw new Refusal(410, 'code_expired');
  if (pending.tries > CODE_TRIES)
    throw new Refusal(422, 'code_out_of_tries', { limit: CODE_TRIES });
  const codeHash = await hashCode(readCode(body.code), pending.salt);

  return store.transaction(async (db) => {
    if (!(await db.auth.takeCode(authId, codeHash))) throw new Refusal(422, 'wrong_code');
    const user = await findOrAddUser(db, authId);
    return { token: await openSession(db, user.id), ...(await describeAccount(db, user)) };
  });
}

export async function sweepSignIns(db) {
  // An expired code stays for a day, to be called expired rather than wrong.
  await db.auth.deleteCodesBefore(fromNow(-DAY_MS));
  await sweepSessions(db);
}
