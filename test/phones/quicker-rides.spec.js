import { expect, test } from './support/fixtures.js';
import {
  acceptAndStart,
  fillPickup,
  openHomeEntry,
  openSetting,
  setClock,
} from './support/journeys.js';

/** Fixes 20 s apart that approach the sample request's pickup point, at 45.018, from the south. */
const createApproachFixes = (latitudes) =>
  latitudes.map((lat, index) => ({ t: index * 20_000, lat, lng: 10.017, accuracyM: 8 }));

const selectSavedPlace = (phone, fieldLabel, placeLabel) =>
  phone.find('group', fieldLabel).getByRole('radio', { name: placeLabel }).click();

test('asks for a usual ride in three taps from Home', async ({ sampleCouple: { maya, theo } }) => {
  await openHomeEntry(theo, 'Pick-up');
  await theo.tap('Central Station → Home');
  await theo.tap('Ask Maya');
  await expect(maya.find('button', /^Pick up Theo.*Central Station.*Home/)).toBeVisible();
});

test('does not open Add with the second tap of a double tap', async ({ page, couple: { ana } }) => {
  await fillPickup(ana);
  const { x, y, width, height } = await ana.find('button', 'Ask Ben').boundingBox();
  const clickCenter = () => page.mouse.click(x + width / 2, y + height / 2);
  // The app's timers and the gap between the taps stretch alike, so a slow machine matters less.
  const timeFactor = 10;
  await ana.app.locator('body').evaluate((body, factor) => {
    const setRealTimeout = window.setTimeout;
    window.setTimeout = (callback, delayMs = 0) => setRealTimeout(callback, delayMs * factor);
  }, timeFactor);
  await clickCenter();
  await page.waitForTimeout(200 * timeFactor);
  await clickCenter();
  await ana.sees('Your pick-up');
  await expect(ana.text('Ask or send')).toBeHidden();
});

test('offers a place that was saved offline for the next ride', async ({ couple: { ana } }) => {
  await ana.choose('Network', 'Airplane mode');
  await fillPickup(ana);
  await ana.find('group', 'Destination').getByRole('button', { name: 'Save this place' }).click();
  await ana.tap('Work');
  await ana.tap('Save');
  await ana.tap('Ask Ben');

  await openHomeEntry(ana, 'Pick-up');
  await selectSavedPlace(ana, 'Pick-up point', 'Work');
  await expect(ana.find('textbox', 'Pick-up point')).toHaveValue('Work');
  await ana.sees(/^Pinned at/);
});

test("drops a saved place's name when its pin moves away", async ({ sampleCouple: { maya } }) => {
  await openHomeEntry(maya, 'Pick-up');
  await selectSavedPlace(maya, 'Pick-up point', 'Work');
  await selectSavedPlace(maya, 'Destination', 'Home');
  await maya.find('img', 'Map. Tap to place a pin.').click({ position: { x: 280, y: 60 } });
  await expect(maya.find('textbox', 'Destination')).toHaveValue('');
});

test('refuses a ride that ends where it starts', async ({ sampleCouple: { maya } }) => {
  await openHomeEntry(maya, 'Pick-up');
  await selectSavedPlace(maya, 'Pick-up point', 'Work');
  await selectSavedPlace(maya, 'Destination', 'Work');
  await maya.tap('Ask Theo');
  await maya.sees('This is the same as the pick-up point.');
});

test('removes a saved place', async ({ sampleCouple: { maya } }) => {
  await openSetting(maya, 'Saved places');
  await maya.tap('Remove Work');
  await maya.tap('Delete');
  await expect(maya.find('button', /^Remove /)).toHaveAccessibleName('Remove Home');
});

test("shows the helper's distance and its age", async ({ page, sampleCouple: { maya, theo } }) => {
  await maya.tap(/^Your pick-up/);
  await theo.tap(/^Pick up Maya/);
  await acceptAndStart(theo);
  await theo.sees('Sharing your location with Maya');
  await theo.drive(createApproachFixes([45, 45.003, 45.006]));
  await maya.sees('1.3 km from the pick-up point');
  await setClock(page, '2027-03-10T12:30');
  await maya.sees(/^Straight line, updated 2\d min ago$/);
});

test('says once that the helper is almost there', async ({ sampleCouple: { maya, theo } }) => {
  await maya.press('Lock the phone');
  await theo.tap(/^Pick up Maya/);
  await acceptAndStart(theo);
  await theo.sees('Sharing your location with Maya');
  await theo.drive(createApproachFixes([45.009, 45.012, 45.015, 45.017]));
  await expect(maya.lockScreen.filter({ hasText: 'almost there' })).toHaveCount(1);
});

test('reminds the helper, who hands the pin to the maps app', async ({
  page,
  sampleCouple: { maya, theo },
}) => {
  await theo.tap(/^Pick up Maya/);
  await theo.tap('Accept');
  await maya.sees('Accepted');
  await setClock(page, '2027-03-10T12:08');
  await expect(theo.banner).toContainText('It’s nearly time to pick up Maya');
  await theo.tap('Open in your maps app: Pick-up point');
  await expect(theo.snackbar).toHaveText('Maps app: The office');
});
