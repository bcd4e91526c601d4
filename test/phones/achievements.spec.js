import { expect, test } from './support/fixtures.js';
import { acceptAndStart, askForRide, openHomeEntry } from './support/journeys.js';

test.beforeEach(async ({ couple, ben }) => {
  await askForRide(couple);
  await acceptAndStart(ben, { isRain: true });
});

test('the grid shows unlocked medals and the progress of locked ones', async ({ ben }) => {
  await ben.tap('Complete');
  await ben.tap('Lovely!');
  await ben.tap('Back');
  await openHomeEntry(ben, 'Achievements');
  await expect(ben.find('group', /^First Ride, unlocked/)).toBeVisible();
  await expect(ben.find('group', /^Rainmaker, locked.*1 of 10/)).toBeVisible();
});

test('a medal earned offline is celebrated once, when it arrives', async ({ ben }) => {
  await ben.choose('Network', 'Airplane mode');
  await ben.tap('Complete');
  await ben.tap('Back');
  await ben.choose('Network', 'Online');
  await ben.tap('Lovely!');

  await ben.press('Kill the app');
  await ben.press('Open Kissmile');
  await openHomeEntry(ben, 'Achievements');
  await ben.sees('1 of 4 medals unlocked');
  await expect(ben.find('button', 'Lovely!')).toBeHidden();
});
