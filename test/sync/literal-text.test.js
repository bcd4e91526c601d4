import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { MINUTE_MS } from '@kissmile/core';
import { i18n } from '@kissmile/mobile-app/i18n/index.js';
import { CATALOGS } from '@kissmile/mobile-app/i18n/locales/index.js';
import { apiUser } from '../../dev/server/api-user.js';
import { eventually as waitUntil } from '../support/eventually.js';
import { phoneOf } from '../support/headless-phone.js';
import { addMarkedRows } from '../support/marked-rows.js';
import { flattenCatalog } from '../support/message-keys.js';
import { assertRefused } from '../support/refusals.js';
import { SHOPPING_REQUEST } from '../support/shopping.js';
import { clock, newCouple, stackForSuite } from '../support/stack.js';

// HTML, SQL and JSON quoting, i18next's interpolation and nesting, and a replacement pattern.
const MARKUP = `<b>'"\\{{name}}$t(push.title)$&`;

describe('text that looks like markup', () => {
  const stack = stackForSuite();

  it('is unchanged in the API and the export', async () => {
    const { ana, ben } = await newCouple(stack);
    await addMarkedRows(ana, ben, MARKUP);
    const archive = await ana.get('/export');
    assert.equal((await ben.get('/me')).partner.nickname, MARKUP);
    assert.equal(archive.couple.petNames[ana.id], MARKUP);
    for (const [url, section, field] of [
      ['/tasks?status=all', 'tasks', 'note'],
      ['/tasks?status=all', 'tasks', 'item'],
      ['/wish-items?done=true', 'wishItems', 'text'],
      ['/cards?box=sent', 'cards', 'body'],
      ['/events', 'events', 'title'],
      ['/coupons', 'coupons', 'title'],
      ['/places', 'places', 'label'],
      ['/cycle-days', 'cycleDays', 'note'],
      ['/notifications', 'notifications', 'subject'],
    ]) {
      const hasMarkup = (rows) => rows.some((row) => row[field] === MARKUP);
      assert.ok(hasMarkup((await ana.get(url)).items), `${field} of ${url}`);
      assert.ok(hasMarkup(archive[section]), `${field} of the export's ${section}`);
    }
  });

  it('is unchanged in a refusal that quotes it', async () => {
    const { ana } = await newCouple(stack);
    const { body } = await ana.send('PATCH', '/couple', { petNames: { [MARKUP]: 'Bunny' } });
    assert.ok(body.message.startsWith(`petNames.${MARKUP}: `), body.message);
  });

  it("is unchanged in a banner on the partner's phone", async (t) => {
    const { ana, ben } = await newCouple(stack);
    await ana.patch('/me', { nickname: MARKUP });
    const phone = await phoneOf(t, stack, ben);
    await ana.post('/tasks', { ...SHOPPING_REQUEST, item: MARKUP });
    await waitUntil(() => assert.deepEqual(phone.banners(), [`${MARKUP} asks for “${MARKUP}”`]));
  });

  it("is unchanged in every placeholder of the app's catalogues", () => {
    for (const [language, catalog] of Object.entries(CATALOGS)) {
      for (const [key, message] of Object.entries(flattenCatalog(catalog))) {
        const names = [...message.matchAll(/\{\{(\w+)\}\}/g)].map(([, name]) => name);
        const text = `${MARKUP}$t(news.unknown)${names.map((name) => `{{${name}}}`).join('')}`;
        const replace = Object.fromEntries(names.map((name) => [name, text]));
        const translation = i18n.t(key, { lng: language, replace });
        assert.equal(translation.split(text).length - 1, names.length, `${language} ${key}`);
      }
    }
  });

  it('is not sent in a push', async () => {
    const { ana, ben } = await newCouple(stack);
    await ben.put('/push-token', { token: ben.id, platform: 'ios' });
    await ana.patch('/me', { nickname: MARKUP });
    await ana.post('/tasks', { ...SHOPPING_REQUEST, item: MARKUP });
    clock.advance(MINUTE_MS);
    const findPush = () => stack.catchers.pushes.find(({ tokens }) => tokens.includes(ben.id));
    await waitUntil(() => assert.ok(findPush()));
    assert.doesNotMatch(JSON.stringify(findPush()), /<b>/);
  });

  it("is unchanged in a mail's recipient, the only typed text in a mail", async () => {
    const email = "o'neil{{code}}$&@example.com";
    await apiUser(stack).post('/auth/code', { email });
    assert.equal(stack.catchers.messages.at(-1).to, email);
  });

  it("is refused in an SMS's recipient, the only typed text in an SMS", () =>
    assertRefused(
      apiUser(stack).send('POST', '/auth/code', { phone: '+447400123456&text={text}' }),
      400,
      /does not look like a phone number/,
    ));
});
