import { findClippedTexts } from './support/clipped-text.js';
import { expect, test } from './support/fixtures.js';
import { visitAllScreens } from './support/screen-tour.js';

// The mailbox shows only the start of a card, by design.
const CARD_PREVIEW = /^(You came all the way|The chocolate lasted|For rescuing me|Somebody thinks)/;

const CASES = [
  { language: 'es', city: 'Mexico City', largeText: 'Off' },
  { language: 'fr', city: 'Paris', largeText: 'Off' },
  { language: 'zh-Hant', city: 'Taipei', largeText: 'Off' },
  { language: 'fr', city: 'Paris', largeText: '357% (iOS)' },
];

for (const { language, city, largeText } of CASES) {
  test(`clips no text on any screen at 320 points in ${language}, large text ${largeText}`, async ({
    page,
    sampleCouple,
  }) => {
    test.slow();
    for (const phone of Object.values(sampleCouple)) {
      await phone.switchOn('Small screen');
      await phone.choose('City', city);
      await phone.choose('Large text', largeText);
    }
    for await (const { screenName, phone } of visitAllScreens(page, sampleCouple, language)) {
      const listClippedTexts = async () =>
        (await findClippedTexts(phone)).filter((text) => !CARD_PREVIEW.test(text));
      await expect.poll(listClippedTexts, { message: screenName }).toEqual([]);
    }
  });
}
