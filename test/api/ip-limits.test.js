import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { apiUser } from '../../dev/server/api-user.js';
import { assertRefused } from '../support/refusals.js';
import { newPerson, stackForSuite } from '../support/stack.js';

/** Asserts that `sendRequest` is refused with `message` after `limit` calls, and no sooner. */
async function assertLimit(sendRequest, limit, message) {
  for (let callCount = 0; callCount < limit; callCount++)
    assert.doesNotMatch((await sendRequest()).body.message ?? '', message);
  await assertRefused(sendRequest(), 429, message);
}

describe('sign-in codes from one IP address', () => {
  const stack = stackForSuite({ inMemory: true, env: { CODES_PER_IP_HOUR: undefined } });

  it('are limited to 100 an hour by default', () =>
    assertLimit(
      () => apiUser(stack).send('POST', '/auth/code', { email: 'pat@example.com' }),
      100,
      /One network gets 100 codes an hour/,
    ));
});

describe('wrong invite codes from one IP address', () => {
  const stack = stackForSuite({ inMemory: true, env: { WRONG_INVITES_PER_ACCOUNT_HOUR: '1000' } });

  it('are limited to 100 an hour by default', async () => {
    const user = await newPerson(stack);
    await assertLimit(
      () => user.send('POST', '/pair', { code: 'ZZZZZZ' }),
      100,
      /This network sent 100 wrong codes in an hour/,
    );
  });
});
