import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import getPort from 'get-port';
import { apiUser } from '../../dev/server/api-user.js';
import { startFakeService } from '../support/fake-service.js';
import { assertRefused } from '../support/refusals.js';
import { stackForSuite } from '../support/stack.js';

const gateway = await startFakeService();
const deadPort = await getPort();

describe('sending sign-in codes', () => {
  const stack = stackForSuite({
    inMemory: true,
    env: {
      SMS_GATEWAY_URL: `${gateway.url}/send?username=u&to={to}&content={text}`,
      SMTP_URL: `smtp://127.0.0.1:${deadPort}`,
    },
  });
  after(gateway.close);

  function textWhenGatewaySays(...answers) {
    Object.assign(gateway, { calls: [], answer: () => answers.shift() });
    return apiUser(stack).send('POST', '/auth/code', { phone: '+44 7400 123456' });
  }

  it('encodes the plus sign and keeps the text ASCII', async () => {
    assert.equal((await textWhenGatewaySays([200, 'Success "07033084"'])).status, 202);
    assert.match(
      gateway.calls[0].url,
      /^\/send\?username=u&to=%2B447400123456&content=([\w.]|%20)+$/,
    );
  });

  it('tries a busy gateway again, and no other', async () => {
    assert.equal(
      (await textWhenGatewaySays([503, 'Try later'], [202, '3: Queued for later delivery'])).status,
      202,
    );
    await assertRefused(
      textWhenGatewaySays([403, 'Error "Authentication failure"']),
      503,
      /text could not be sent/,
    );
    assert.equal(gateway.calls.length, 1);
  });

  it('says when the gateway has no route to a number', () =>
    assertRefused(textWhenGatewaySays([412, 'Error "No route found"']), 422, /this number/));

  it('says that mail is down, without using up the allowance', async () => {
    for (let attempt = 0; attempt < 7; attempt++) {
      await assertRefused(
        apiUser(stack).send('POST', '/auth/code', { email: 'pat@example.com' }),
        503,
        /e-mail could not be sent/,
      );
    }
  });
});
