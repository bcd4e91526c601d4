import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createFormat } from '../../mobile-app/i18n/format.js';
import { createLocaleStore } from '../../mobile-app/i18n/localeStore.js';
import { createPreferences } from '../../mobile-app/services/preferences.js';

function createLocale(languageTag, region) {
  const device = {
    readLocale: () => ({ languageTags: [languageTag], region, timeZone: 'UTC' }),
    appState: { onChange: () => {} },
  };
  const preferences = createPreferences({ write: async () => {} });
  const store = createLocaleStore(device, preferences);
  return { store, preferences, format: createFormat(store.getState()) };
}

describe('the locale store', () => {
  it("combines the chosen language with the phone's region", async () => {
    const { store, preferences } = createLocale('en-CA', 'CA');
    await preferences.saveChanges({ language: 'fr' });
    assert.equal(store.getState().languageTag, 'fr-CA');
  });

  it('drops a region that the engine lacks for the language', ({ mock }) => {
    mock.method(Intl.DateTimeFormat, 'supportedLocalesOf', () => []);
    assert.equal(createLocale('fr-FR', 'US').store.getState().languageTag, 'fr');
  });

  it('keeps its state when another preference changes', async () => {
    const { store, preferences } = createLocale('en-GB', 'GB');
    const initialState = store.getState();
    await preferences.saveChanges({ colorScheme: 'dark' });
    assert.equal(store.getState(), initialState);
  });
});

describe('French formats', () => {
  it('write only the first of a month as an ordinal', () => {
    const { format } = createLocale('fr-FR', 'FR');
    assert.deepEqual(['2027-03-01', '2027-03-11'].map(format.calendarDate), [
      '1er mars 2027',
      '11 mars 2027',
    ]);
  });

  it('use a decimal comma', () => {
    assert.match(createLocale('fr-FR', 'FR').format.distance(3000), /^3,0\skm$/);
  });
});
