import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@kissmile/core';
import { apiUser, signIn } from '../../dev/server/api-user.js';
import { queryDatabase } from '../support/database.js';
import { assertRefused } from '../support/refusals.js';
import { clock, newEmail, newPerson, stackForSuite } from '../support/stack.js';

describe('sign-in', () => {
  const stack = stackForSuite();
  const ask = (address) => apiUser(stack).send('POST', '/auth/code', address);
  const verify = (address, code) =>
    apiUser(stack).send('POST', '/auth/verify', { ...address, code });
  const otherThan = (code) => (code === '000000' ? '111111' : '000000');

  async function codeFor(email) {
    assert.equal((await ask({ email })).status, 202);
    return stack.catchers.codeSentTo(email);
  }

  it('gives one account however an e-mail address is typed', async () => {
    const { id } = await signIn(stack, 'pat.test@example.com');
    for (const email of [' Pat.Test@Example.com', 'ｐａｔ.test＠example.com\u200b\n']) {
      await ask({ email });
      const { body } = await verify({ email }, stack.catchers.codeSentTo('pat.test@example.com'));
      assert.equal(body.user.id, id);
    }
  });

  it('gives one account however a phone number is typed', async () => {
    const ids = new Set();
    for (const phone of [
      '+44 7400 123456',
      '0044 7400-123456',
      '+44 (0)7400 123456',
      '＋４４ ７４００ １２３４５６',
      '07400 123456',
    ]) {
      await ask({ phone, region: 'GB' });
      const { body } = await verify(
        { phone, region: 'gb' },
        stack.catchers.codeSentTo('+447400123456'),
      );
      ids.add(body.user.id);
    }
    assert.equal(ids.size, 1);
  });

  it('reads 00 as + on a phone whose region dials abroad otherwise', async () => {
    await ask({ phone: '0044 7400 123457', region: 'US' });
    assert.equal(stack.catchers.messages.at(-1).to, '+447400123457');
  });

  it('refuses what is no address, and sends nothing', async () => {
    const sent = stack.catchers.messages.length;
    for (const email of [
      'pat',
      'pat@host',
      'a@example.com, b@example.com',
      'a@example.com\r\nBcc: b@example.com',
    ]) {
      await assertRefused(ask({ email }), 400, /e-mail address/);
    }
    await assertRefused(ask({ phone: '07400 123456' }), 400, /country code/);
    await assertRefused(ask({ phone: '12', region: 'ZZ' }), 400, /phone number/);
    await assertRefused(ask({}), 400, /either email or phone/);
    assert.equal(stack.catchers.messages.length, sent);
  });

  it('takes a code pasted with spaces, once', async () => {
    const email = newEmail();
    const code = await codeFor(email);
    const pasted = ` ${code.slice(0, 3)} ${code.slice(3)}\n`;
    const answers = await Promise.all([verify({ email }, pasted), verify({ email }, pasted)]);
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 422]);
  });

  it('takes a code typed in Arabic digits', async () => {
    const email = newEmail();
    const typed = (await codeFor(email)).replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
    assert.equal((await verify({ email }, typed)).status, 200);
  });

  it('ends a code after 10 minutes', async () => {
    const [early, late] = [newEmail(), newEmail()];
    const codes = [await codeFor(early), await codeFor(late)];
    clock.advance(9 * MINUTE_MS);
    assert.equal((await verify({ email: early }, codes[0])).status, 200);
    clock.advance(MINUTE_MS);
    await assertRefused(verify({ email: late }, codes[1]), 410, /expired/);
  });

  for (const [wrongTries, status] of [
    [4, 200],
    [5, 422],
  ]) {
    it(`answers the right code with ${status} after ${wrongTries} wrong ones`, async () => {
      const email = newEmail();
      const code = await codeFor(email);
      await Promise.all(
        Array.from({ length: wrongTries }, () =>
          assertRefused(verify({ email }, otherThan(code)), 422, /not right/),
        ),
      );
      assert.equal((await verify({ email }, code)).status, status);
    });
  }

  it('answers alike whether or not an account exists', async () => {
    const answersFor = async (email) => [
      (await ask({ email })).body,
      (await verify({ email }, 'wrong')).body,
    ];
    assert.deepEqual(
      await answersFor((await newPerson(stack)).email),
      await answersFor(newEmail()),
    );
  });

  it('sends an address 5 codes in 15 minutes and 20 a day', async () => {
    const email = newEmail();
    for (let round = 0; round < 4; round++) {
      await Promise.all(Array.from({ length: 5 }, () => codeFor(email)));
      await assertRefused(ask({ email: email.toUpperCase() }), 429, /5 codes in 15 minutes/);
      clock.advance(16 * MINUTE_MS);
    }
    await assertRefused(ask({ email }), 429, /20 codes a day/);
  });

  it('stores neither codes nor tokens as they are', async () => {
    const { token, email } = await newPerson(stack);
    const code = await codeFor(email);
    const rows = await queryDatabase(
      stack,
      'SELECT * FROM sessions, sign_in_codes WHERE auth_id = $1',
      [email],
    );
    const values = rows.flatMap(Object.values);
    assert.ok(rows.length > 0 && !values.includes(token) && !values.includes(code));
  });

  it('keeps a token that is used, and ends one unused for 90 days', async () => {
    const pat = await newPerson(stack);
    for (const [days, status] of [
      [89, 200],
      [89, 200],
      [91, 401],
    ]) {
      clock.advance(days * DAY_MS);
      assert.equal((await pat.send('GET', '/me')).status, status);
    }
  });

  it('revokes only the token that signs out', async () => {
    const phone = await newPerson(stack);
    const tablet = await signIn(stack, phone.email);
    assert.equal((await phone.send('POST', '/auth/sign-out')).status, 204);
    await assertRefused(phone.send('GET', '/me'), 401, /sign in/);
    assert.equal((await tablet.get('/me')).user.nickname, 'Pat');
  });
});

describe('sign-in with no SMS gateway', () => {
  const stack = stackForSuite({
    inMemory: true,
    env: { SMS_GATEWAY_URL: '', CODES_PER_IP_HOUR: '2' },
  });
  const ask = (address, headers) => apiUser(stack).send('POST', '/auth/code', address, headers);

  it('offers e-mail only', async () => {
    assert.deepEqual(await apiUser(stack).get('/auth/channels'), { channels: ['email'] });
    await assertRefused(ask({ phone: '+447400123456' }), 422, /e-mail only/);
  });

  it('limits codes per IP address, whatever a forwarding header claims', async () => {
    await ask({ email: newEmail() });
    await ask({ email: newEmail() });
    await assertRefused(
      ask({ email: newEmail() }, { 'x-forwarded-for': '127.0.0.9' }),
      429,
      /2 codes an hour/,
    );
  });
});
