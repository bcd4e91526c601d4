import { fixesOver } from '../support/rides.js';
import { expect, test } from './support/fixtures.js';
import {
  acceptAndStart,
  addWishItem,
  askForRide,
  enterInviteCode,
  inviteCodeOf,
  openHomeEntry,
  signUp,
} from './support/journeys.js';

test('1. Pairing', async ({ page, ana, ben }) => {
  await signUp(page, ana, 'Ana');
  await signUp(page, ben, 'Ben');
  await enterInviteCode(ana, await inviteCodeOf(ben));

  await ana.sees('Ben');
  await ben.sees('Ana');
  for (const phone of [ana, ben]) await phone.sees('No tasks yet — ask for something');
});

test('2. Pick-up coins', async ({ page, couple, ana, ben }) => {
  await askForRide(couple);
  await page.getByRole('button', { name: 'Go to 23:10' }).click();
  await acceptAndStart(ben, { isRain: true });
  await ben.sees('Sharing your location with Ana');
  await ben.drive(fixesOver(3400, 18, 0));
  await ana.sees('3.4 km');
  await ben.tap('Complete');
  await ben.tap('Lovely!');

  await ben.sees('26 kiss coins');
  for (const line of ['Pick-up+10', '3 full kilometres+6', 'Night bonus+5', 'Rain bonus+5'])
    await ben.sees(line);
  await ben.sees(/First Ride\+20/);
  await ana.tap('Back');
  await expect(ana.find('group', 'Ben: 46 kiss coins')).toBeVisible();
});

test('3. Location denied', async ({ couple, ana, ben }) => {
  await ben.choose('Location', 'Denied');
  await askForRide(couple);
  await acceptAndStart(ben);
  await ben.sees(/may not use your location/);
  await ben.tap('Complete');
  await ben.tap('Lovely!');

  for (const phone of [ben, ana]) {
    await phone.sees('10 kiss coins');
    await expect(phone.find('group', 'No route: 0 m')).toBeVisible();
  }
});

test('4. Offline route', async ({ couple, ana, ben }) => {
  const fixes = fixesOver(3400, 18, 0);
  await askForRide(couple);
  await acceptAndStart(ben);
  await ben.sees('Sharing your location with Ana');
  await ben.drive(fixes.slice(0, 6));
  await ana.sees('1.0 km');

  await ben.choose('Network', 'Airplane mode');
  await ben.drive(fixes.slice(6));
  await ben.sees('Will send when online');
  await ben.sees('3.4 km');
  await ana.sees('1.0 km');

  await ben.choose('Network', 'Online');
  await ana.sees('3.4 km');
  await expect(ben.text('Will send when online')).toBeHidden();
  const heights = await ana.routeHeights();
  expect(new Set(heights).size).toBe(18);
  expect(heights).toEqual(heights.toSorted((a, b) => b - a));
});

test('8. Wish-list item', async ({ couple: { ana, ben } }) => {
  for (const phone of [ana, ben]) await openHomeEntry(phone, 'Wish list');
  await ana.sees('Nothing wanted right now');
  await addWishItem(ana, 'oat milk');
  await ben.tap('oat milk', 'checkbox');

  await expect(ana.banner).toContainText('Ben ticked off “oat milk”');
  await ana.sees('Nothing wanted right now');
  await ana.tap('Done', 'tab');
  await expect(ana.find('checkbox', 'oat milk')).toBeChecked();
  await ana.sees(/^Bought by Ben · Today\sAdded by you$/);
});
