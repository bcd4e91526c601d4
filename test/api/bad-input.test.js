import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import {
  BAD_JSON_TEXTS,
  BAD_TEXTS,
  BAD_VALUES,
  generateCorruptions,
} from '../support/bad-values.js';
import { assertRefused } from '../support/refusals.js';
import { PICKUP } from '../support/rides.js';
import { DESTRUCTIVE_ROUTES, sampleCalls } from '../support/sample-calls.js';
import { SHOPPING_REQUEST } from '../support/shopping.js';
import { newCouple, stackForSuite } from '../support/stack.js';

const AS_JSON = { 'content-type': 'application/json' };
const PATH_PARAMETER = /(?<=\/)([\da-f-]{36}|\d{4}-\d\d-\d\d)/;

const BAD_URL_COMPONENTS = [
  ...['%', '%ff', '%ed%a0%80', '2147483648', '9007199254740991', '1900', '2999-12'],
  `9007199254740991_${'f'.repeat(8)}-ffff-ffff-ffff-${'f'.repeat(12)}`,
  ...BAD_TEXTS.map((text) => encodeURIComponent(text.toWellFormed())),
];

const HEADER_NAMES = [
  'accept-language',
  'authorization',
  'content-length',
  'content-type',
  'idempotency-key',
  'origin',
  'x-couple-id',
  'x-forwarded-for',
];
const BAD_HEADER_VALUES = ['', '__proto__', '*;q=x,;,-', 'Bearer \xff', '1e99', 'x'.repeat(8000)];

describe('bad input', () => {
  // With the default limits, most calls to the limited routes would end at a 429.
  const stack = stackForSuite({
    env: {
      NUDGES_PER_PERSON_HOUR: '10000',
      PHOTOS_PER_PERSON_HOUR: '10000',
      WRONG_INVITES_PER_ACCOUNT_HOUR: '10000',
      WRONG_INVITES_PER_IP_HOUR: '10000',
      TRUSTED_PROXIES: '127.0.0.1',
    },
  });

  /** Sends the calls that `createVariants` derives from each route's sample call. */
  async function assertVariantsHandled(createVariants) {
    const couple = await newCouple(stack);
    const failures = [];
    for (const sample of await sampleCalls(stack, couple)) {
      const { ben } = DESTRUCTIVE_ROUTES.includes(sample.route) ? await newCouple(stack) : couple;
      for (const variant of createVariants(sample)) {
        const { method, url, body, headers } = { ...sample, ...variant };
        const { status, body: refusal } = await ben.send(method, url, body, {
          'idempotency-key': randomUUID(),
          ...headers,
        });
        const isHandled = status < 300 || (status < 500 && refusal.code && refusal.message);
        if (!isHandled)
          failures.push(`${status} for ${sample.route} ${JSON.stringify(variant).slice(0, 200)}`);
      }
    }
    assert.deepEqual(failures.slice(0, 10), []);
  }

  const withJsonBody = (body) => ({ body, headers: AS_JSON });

  it('causes no 500 in any field of any body', () =>
    assertVariantsHandled(({ body }) =>
      [...(body ? generateCorruptions(body, BAD_VALUES) : [])].map((corrupted) =>
        withJsonBody(JSON.stringify(corrupted)),
      ),
    ));

  it('causes no 500 as the whole body of any write', () =>
    assertVariantsHandled(({ method }) =>
      method === 'GET' ? [] : BAD_JSON_TEXTS.map(withJsonBody),
    ));

  it('causes no 500 in any path parameter', () =>
    assertVariantsHandled(({ url }) =>
      PATH_PARAMETER.test(url)
        ? BAD_URL_COMPONENTS.map((text) => ({ url: url.replace(PATH_PARAMETER, text) }))
        : [],
    ));

  it('causes no 500 in any query parameter', () =>
    assertVariantsHandled(({ route, method, url }) => {
      const operation = stack.app.swagger().paths[route.split(' ')[1]][method.toLowerCase()];
      return (operation.parameters ?? [])
        .filter((parameter) => parameter.in === 'query')
        .flatMap(({ name }) =>
          [...BAD_URL_COMPONENTS, `1&${name}=2`].map((text) => `${name}=${text}`),
        )
        .map((query) => ({ url: `${url.split('?')[0]}?${query}` }));
    }));

  it('causes no 500 in any header that the server reads', () => {
    // All routes read headers through the same code, so each gets one of the values in turn.
    let sampleIndex = 0;
    return assertVariantsHandled(() => {
      const value = BAD_HEADER_VALUES[sampleIndex++ % BAD_HEADER_VALUES.length];
      return HEADER_NAMES.map((name) => ({ headers: { [name]: value } }));
    });
  });

  it('is refused for its length before it is normalized, which is slow for long text', async () => {
    const { ana } = await newCouple(stack);
    const zeroWidthSpaces = '\u200B'.repeat(31);
    await assertRefused(ana.send('PATCH', '/me', { nickname: zeroWidthSpaces }), 400, /At most 30/);
  });

  it('is refused for its size before each item of an array is checked', async () => {
    const { ana } = await newCouple(stack);
    const items = Array(100_000).fill(0);
    const day = { date: '2027-03-01', symptoms: items };
    const event = { title: 'Dinner', startAt: '2027-03-12', reminders: items };
    await assertRefused(ana.send('POST', '/cycle-days', day), 400, /^symptoms: .*200/);
    await assertRefused(ana.send('POST', '/events', event), 400, /^reminders: .*200/);
  });

  it('names the field and the limit', async () => {
    const { ana } = await newCouple(stack);
    const ask = (changes) => ana.send('POST', '/tasks', { ...PICKUP, ...changes });
    await assertRefused(ask({ note: 'x'.repeat(1001) }), 400, /^note: At most 1,000 characters$/);
    await assertRefused(
      ask({ pickup: { ...PICKUP.pickup, label: 'x'.repeat(201) } }),
      400,
      /^pickup\.label: At most 200 characters$/,
    );
    await assertRefused(
      ask({ ...SHOPPING_REQUEST, item: 'x'.repeat(201) }),
      400,
      /^item: At most 200 characters$/,
    );
    await assertRefused(
      ana.send('POST', '/events', { title: 'x'.repeat(201), startAt: '2027-03-12' }),
      400,
      /^title: At most 200 characters$/,
    );
    await assertRefused(
      ana.send('PATCH', '/me', { nickname: 'x'.repeat(31) }),
      400,
      /^nickname: At most 30 characters$/,
    );
    await assertRefused(ask({ pickup: { lat: 91, lng: 0 } }), 400, /^pickup\.lat: .*90/);
    await assertRefused(ask({ note: 'x'.repeat(300_000) }), 413, /256 KB/);
    await assertRefused(ana.send('GET', '/tasks?limit=201'), 400, /^limit: .*200/);
    await assertRefused(ana.send('POST', '/tasks', '{"kind":', AS_JSON), 400, /JSON/);
  });
});
