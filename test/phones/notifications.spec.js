import { expect, test } from './support/fixtures.js';
import {
  addWishItem,
  askForRide,
  fillPickup,
  openHomeEntry,
  setClock,
} from './support/journeys.js';

test('a push names nobody, and its tap opens the ride from a cold start', async ({
  couple: { ana, ben },
}) => {
  await fillPickup(ana);
  await ben.press('Kill the app');
  await ana.tap('Ask Ben');
  await expect(ben.lockScreen).toHaveText([/request/]);
  await expect(ben.lockScreen).not.toHaveText(/Ana|Station|flat|clock/);

  await ben.lockScreen.click();
  await ben.sees('Ana asks for a ride');
  await ben.tap('Back');
  await ben.sees('Open tasks');
  await ben.press('Lock the phone');
  await expect(ben.lockScreen).toHaveCount(0);
});

test('nudges reach only the partner, and stay in the activity list', async ({
  couple,
  ana,
  ben,
}) => {
  await askForRide(couple);
  await ben.tap('Accept');
  await ben.tap('I’m outside');
  await expect(ana.banner).toHaveText(/Ben is outside/);
  await ana.tap('Back');
  await ana.sees('Ben is outside');

  await ana.tap('Nudge');
  await ben.banner.filter({ hasText: 'Ana is thinking of you' }).click();
  await expect(ben.find('heading', 'Activity')).toBeVisible();
  await ben.sees('Ana is thinking of you');
  await expect(ben.text(/is outside/)).toBeHidden();
});

test('a tick watched on the Open tab is marked as read', async ({ couple: { ana, ben } }) => {
  for (const phone of [ana, ben]) await openHomeEntry(phone, 'Wish list');
  await addWishItem(ana, 'tea');
  await ben.tap('tea', 'checkbox');
  await expect(ana.banner).toContainText('Ben ticked off “tea”');
  await expect(ana.banner).toBeHidden();
  await ana.tap('Home', 'link');
  await expect(ana.find('button', /^Ben ticked off “tea”/)).not.toContainText('New');
});

test('a reminder labels the time at which it was sent', async ({ page, couple: { ana, ben } }) => {
  await fillPickup(ana);
  await ana.tap('In 1 hour', 'radio');
  await ana.tap('Ask Ben');
  await ben.tap(/^Pick up Ana/);
  await ben.tap('Accept');
  await ana.sees('Accepted');
  await ben.tap('Back');
  await setClock(page, '2027-03-10T12:50');
  await ben.sees(/^Reminded: Today, /);
});

test('a tapped notification closes an open sheet', async ({ couple: { ana, ben } }) => {
  await fillPickup(ana);
  await ben.tap('Add');
  await ana.tap('Ask Ben');
  await ben.banner.click();
  await expect(ben.app.getByRole('dialog')).toHaveCount(0);
  await ben.sees('Ana asks for a ride');
});
