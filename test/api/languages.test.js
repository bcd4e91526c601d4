import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { apiUser } from '../../dev/server/api-user.js';
import { runJobsDueAt } from '../support/jobs.js';
import { assertRefused } from '../support/refusals.js';
import { PICKUP } from '../support/rides.js';
import { newCouple, newEmail, stackForSuite } from '../support/stack.js';

describe("the server's language", () => {
  const stack = stackForSuite();

  it('follows Accept-Language in the sign-in mail', async () => {
    const headers = { 'accept-language': 'de, zh-TW;q=0.9, en;q=0.8' };
    await apiUser(stack).send('POST', '/auth/code', { email: newEmail() }, headers);
    const { subject, text } = stack.catchers.messages.at(-1);
    assert.equal(subject, '你的 Kissmile 登入驗證碼');
    assert.match(text, /^你的 Kissmile 驗證碼是 \d{6}/);
  });

  it("follows the recipient's locale in a push", async () => {
    const { ana, ben } = await newCouple(stack);
    await ben.patch('/me', { locale: 'es-MX' });
    await ben.put('/push-token', { token: ben.id, platform: 'ios' });
    await ana.send('POST', '/tasks', PICKUP, { 'accept-language': 'fr' });
    await runJobsDueAt(stack, '2027-03-10T12:01:00Z');
    assert.equal(stack.catchers.pushes.at(-1).message, 'Tienes una petición nueva.');
  });

  it("follows the caller's locale in a refusal when there is no Accept-Language", async () => {
    const { ana } = await newCouple(stack);
    await ana.patch('/me', { locale: 'es' });
    await assertRefused(ana.send('POST', '/pair/invite'), 409, /^Ya tienes un vínculo/);
  });

  for (const [subject, url, body, status, expectedMessage] of [
    ['a limit', '/tasks', { ...PICKUP, note: 'x'.repeat(1001) }, 400, /1\s000 caractères au plus$/],
    ['a wrong type', '/coupons', { title: 'Thé', price: 'dix' }, 400, /nombre attendu/],
    ['a date', '/cards', { kind: 'holiday', body: 'Bises' }, 422, /le 11 février 2028\.$/],
  ]) {
    it(`is French in a refusal about ${subject}`, async () => {
      const { ana } = await newCouple(stack);
      await assertRefused(
        ana.send('POST', url, body, { 'accept-language': 'fr-CA' }),
        status,
        expectedMessage,
      );
    });
  }
});
