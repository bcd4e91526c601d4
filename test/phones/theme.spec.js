import { fixesOver } from '../support/rides.js';
import { expect, test } from './support/fixtures.js';
import { acceptAndStart, askForRide, openDrawerEntry } from './support/journeys.js';

test.beforeEach(({ couple: { ana } }) => openDrawerEntry(ana, 'Theme'));

test('a colour restyles the other phone', async ({ ana, ben }) => {
  await ana.tap('Iris', 'radio');
  await expect(ben.find('button', 'Add')).toHaveCSS('background-color', 'rgb(106, 79, 224)');
});

test('a colour chosen offline applies at once', async ({ ana }) => {
  await ana.choose('Network', 'Airplane mode');
  await ana.tap('Iris', 'radio');
  await expect(ana.find('button', 'Add')).toHaveCSS('background-color', 'rgb(106, 79, 224)');
});

test("a pet name is used in the partner's notifications", async ({ ana, ben }) => {
  await ana.type('Ben’s name for me', 'Bunny');
  await ana.tap('Save changes');
  await ben.sees('Bunny');
  await ana.tap('Add');
  await ana.tap(/^Thinking of you/);
  await expect(ben.banner).toContainText('Bunny is thinking of you');
});

test('a pet name is saved on leaving the screen', async ({ ana, ben }) => {
  await ana.type('Ben’s name for me', 'Bunny');
  await ana.tap('Home', 'link');
  await ben.sees('Bunny');
});

test('the start date sets the days together', async ({ ana, ben }) => {
  await ana.tap(/^The day we began/);
  await ana.app.getByLabel('Pick a date').fill('2027-03-01');
  await ana.tap('Save changes');
  await expect(ben.find('link', 'days together: 10, Our month')).toBeVisible();
});

test("the helper's car is the marker on the map", async ({ couple, ana, ben }) => {
  await ana.find('radiogroup', 'Ben’s car').getByRole('radio', { name: '🚀' }).click();
  await ana.tap('Home', 'link');
  await askForRide(couple);
  await acceptAndStart(ben);
  await ben.sees('Sharing your location with Ana');
  await ben.drive(fixesOver(600, 4, 0));
  await expect(ana.find('img', 'Map of the ride')).toContainText('🚀');
});
