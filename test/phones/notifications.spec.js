import { expect, test } from './support/fixtures.js';
import { askForRide, fillPickup } from './support/journeys.js';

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
