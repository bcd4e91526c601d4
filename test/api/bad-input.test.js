import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertRefused } from '../support/refusals.js';
import { PICKUP } from '../support/rides.js';
import { sampleCalls } from '../support/sample-calls.js';
import { newCouple, stackForSuite } from '../support/stack.js';

const BAD_VALUES = [
  ...[undefined, null, true, -1, 0.5, 2 ** 31, 1e308, 5e-324, [], [null], {}],
  ...[
    '',
    ' ',
    'a\0b',
    '\ud800',
    'x'.repeat(4000),
    '__proto__',
    'Mars/Olympus',
    '+25:00',
    'Factory',
  ],
  ...[
    '2027-02-30',
    '0000-01-01',
    '2027-02-30T10:00:00Z',
    '0000-01-01T00:00:00+14:00',
    '9999-12-31T23:59:59-12:00',
  ],
];

const QUERY_PARAMETERS = [
  'cursor',
  'limit',
  'after',
  'status',
  'done',
  'box',
  'changedAfter',
  'period',
  'timeZone',
];

/** Every copy of `value` in which one part, at any depth, is replaced by a bad value. */
function* corruptions(value) {
  yield* BAD_VALUES;
  if (typeof value !== 'object' || Buffer.isBuffer(value)) return;
  for (const [key, part] of Object.entries(value)) {
    for (const corrupted of corruptions(part))
      yield Object.assign(structuredClone(value), { [key]: corrupted });
  }
}

describe('bad input', () => {
  const stack = stackForSuite({ env: { WRONG_INVITES_PER_ACCOUNT_HOUR: '100' } });
  const AS_JSON = { 'content-type': 'application/json' };

  it('never causes a 500, in any field of any route', async () => {
    const couple = await newCouple(stack);
    async function assertHandled(...call) {
      const { status, body } = await couple.ben.send(...call);
      assert.ok(
        status < 300 || (status < 500 && body.code && body.message),
        `${status} for ${JSON.stringify(call)}`,
      );
    }

    for (const { method, url, body } of await sampleCalls(stack, couple)) {
      for (const corrupted of body ? corruptions(body) : [])
        await assertHandled(method, url, JSON.stringify(corrupted), AS_JSON);
      for (const text of [
        '%00',
        '%ff',
        '1e99',
        '-5',
        '_',
        '2027-02-30T00:00:00Z_x',
        'x'.repeat(500),
      ]) {
        await assertHandled(method, url.replace(/[\da-f-]{36}|\d{4}-\d\d-\d\d/, text), body);
        for (const name of QUERY_PARAMETERS)
          await assertHandled('GET', `${url.split('?')[0]}?${name}=${text}`);
      }
    }
  });

  it('names the field and the limit', async () => {
    const { ana } = await newCouple(stack);
    const ask = (changes) => ana.send('POST', '/tasks', { ...PICKUP, ...changes });
    await assertRefused(ask({ note: 'x'.repeat(1001) }), 400, /^note: At most 1,000 characters$/);
    await assertRefused(ask({ pickup: { lat: 91, lng: 0 } }), 400, /^pickup\.lat: .*90/);
    await assertRefused(ask({ note: 'x'.repeat(300_000) }), 413, /256 KB/);
    await assertRefused(ana.send('GET', '/tasks?limit=201'), 400, /^limit: .*200/);
    await assertRefused(ana.send('POST', '/tasks', '{"kind":', AS_JSON), 400, /JSON/);
  });
});
