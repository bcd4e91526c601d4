import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { CATALOGS as SERVER_CATALOGS } from '@kissmile/backend/src/i18n/index.js';
import * as core from '@kissmile/core';
import { CATALOGS as APP_CATALOGS } from '@kissmile/mobile-app/i18n/locales/index.js';
import {
  findUnusedKeys,
  flattenCatalog,
  listBaseKeys,
  readSources,
} from '../support/message-keys.js';

const { LANGUAGES, NOTIFICATION_KINDS } = core;

const listPlaceholders = (message) => (message.match(/\{\{.*?\}\}/g) ?? []).sort();

const listMatches = (source, pattern) => [...source.matchAll(pattern)].map(([, match]) => match);

function assertHasKeys(catalog, expectedKeys) {
  const keys = listBaseKeys(catalog);
  assert.ok(expectedKeys.length > 0);
  assert.deepEqual(
    expectedKeys.filter((key) => !keys.includes(key)),
    [],
  );
}

for (const [owner, catalogs] of Object.entries({ app: APP_CATALOGS, server: SERVER_CATALOGS })) {
  const english = flattenCatalog(catalogs.en);

  for (const language of LANGUAGES.slice(1)) {
    describe(`the ${owner}'s catalogue for ${language}`, () => {
      const messages = flattenCatalog(catalogs[language]);

      it("has English's keys, in the language's own plural forms", () => {
        const hasSingular = new Intl.PluralRules(language).select(1) === 'one';
        const expectedKeys = Object.keys(english).filter(
          (key) => hasSingular || !key.endsWith('_one'),
        );
        assert.deepEqual(Object.keys(messages).sort(), expectedKeys.sort());
      });

      it("has English's placeholders", () => {
        for (const [key, message] of Object.entries(messages))
          assert.deepEqual(listPlaceholders(message), listPlaceholders(english[key]), key);
      });
    });
  }
}

describe("the app's English catalogue", () => {
  const source = ['pickup', 'shopping']
    .map((taskKind) => readSources('mobile-app').replace(/\$\{(task\.kind|taskKind)\}/g, taskKind))
    .join('\n');

  it('has no unused key', () => {
    assert.deepEqual(
      findUnusedKeys(listBaseKeys(APP_CATALOGS.en), source + readSources('core')),
      [],
    );
  });

  it('has every key that is passed to t', () => {
    const firstArguments = listMatches(source, /\bt\(([^,)]+)/g).join();
    assertHasKeys(APP_CATALOGS.en, listMatches(firstArguments, /'(\w+(?:\.\w+)+)'/g));
  });

  it('has no placeholder that a call of t with inline values omits', () => {
    const messages = flattenCatalog(APP_CATALOGS.en);
    const calls = [...source.matchAll(/\bt\('([\w.]+)'(?:, \{([^{}]*)\})?\)/g)];
    const omissions = calls.flatMap(([, key, values = '']) =>
      listMatches(messages[key] ?? messages[`${key}_other`], /\{\{(\w+)/g)
        .filter((name) => !values.includes(name) && !values.includes('...'))
        .map((name) => `${key}: ${name}`),
    );
    assert.ok(calls.length > 0);
    assert.deepEqual(omissions, []);
  });

  for (const [template, values] of Object.entries({
    'news.*': NOTIFICATION_KINDS,
    'nudges.*': core.NUDGE_KINDS,
    'notificationSettings.switches.*.label': core.NOTIFICATION_SWITCHES,
    'categories.*': core.CATEGORIES,
    'tasks.states.*': core.TASK_STATES,
    'cardForm.kinds.*': core.CARD_KINDS,
    'event.types.*': core.EVENT_TYPES,
    'eventForm.repeats.*': core.EVENT_REPEATS,
    'cycle.flows.*': core.FLOWS,
    'cycle.symptoms.*': core.SYMPTOMS,
  })) {
    it(`has ${template} for every value`, () => {
      assertHasKeys(
        APP_CATALOGS.en,
        values.map((value) => template.replace('*', value)),
      );
    });
  }
});

describe("the server's English catalogue", () => {
  const source = readSources('backend/src');

  it('has no unused key', () => {
    const composedCodes = [
      ...[...core.TASK_STATES, 'given'].map((state) => `already_${state}`),
      ...['email', 'phone'].flatMap((channel) => [`${channel}_refused`, `${channel}_unavailable`]),
    ];
    const allSource = [source, readSources('core'), ...composedCodes].join('\n');
    assert.deepEqual(findUnusedKeys(listBaseKeys(SERVER_CATALOGS.en), allSource), []);
  });

  it('has every refusal and problem that the code names', () => {
    assertHasKeys(SERVER_CATALOGS.en, [
      ...listMatches(source, /(?:Refusal\(\d+|ownRow\(.*), '(\w+)'/g).map(
        (code) => `refusals.${code}`,
      ),
      ...listMatches(source, /encodeProblem\('(\w+)'/g).map((name) => `problems.${name}`),
    ]);
  });

  it('has a push for every kind of notification but the disguised cycle reminder', () => {
    const kinds = NOTIFICATION_KINDS.filter((kind) => kind !== 'cycle_reminder');
    assertHasKeys(
      SERVER_CATALOGS.en,
      kinds.map((kind) => `push.${kind}`),
    );
  });
});

describe('the sign-in SMS', () => {
  it('is ASCII in every language', () => {
    for (const { signIn } of Object.values(SERVER_CATALOGS)) assert.match(signIn.sms, /^[ -~]+$/);
  });
});

describe('the language for a list of tags', () => {
  for (const [tags, expectedLanguage] of [
    [['de-DE', 'fr-CH', 'en-GB'], 'fr'],
    [['ES_mx'], 'es'],
    [['zh-HK'], 'zh-Hant'],
    [['ja-JP'], 'en'],
  ]) {
    it(`is ${expectedLanguage} for ${tags}`, () => {
      assert.equal(core.resolveLanguage(tags), expectedLanguage);
    });
  }
});
