import { fixesOver } from '../support/rides.js';
import { expect, test } from './support/fixtures.js';
import {
  acceptAndStart,
  addWishItem,
  askForRide,
  codeSentTo,
  downloadExport,
  enterInviteCode,
  fillProfile,
  inviteCodeOf,
  logFlowOn,
  openHomeEntry,
  openSetting,
  pickDate,
  sendCard,
  setClock,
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
  // This drive ends away from the destination's pin.
  await ben.tap('Yes, complete it');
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

test('5. Drift bottle', async ({ page, couple: { ana, ben } }) => {
  await setClock(page, '2027-03-11T10:00');
  await sendCard(ana, 'Drift bottle', 'Guess who');
  await ana.sees(/^Arrives in (6 h|5 h 5\d min)$/);

  await setClock(page, '2027-03-11T15:55');
  await ben.press('Kill the app');
  await ben.press('Open Kissmile');
  await openHomeEntry(ben, 'Mailbox');
  await ben.sees('No cards yet');
  await ben.press('Kill the app');
  await expect(ben.lockScreen).toHaveCount(0);

  await setClock(page, '2027-03-11T16:01');
  await ben.lockScreen.filter({ hasText: 'A drift bottle has washed ashore.' }).click();
  await ben.tap(/Tap to open/);
  await ben.sees('Guess who');
  await expect(ben.text(/Ana/)).toHaveCount(0);
});

test('6. Thank-you card', async ({ couple: { ana, ben } }) => {
  await openHomeEntry(ben, 'Mailbox');
  await sendCard(ana, 'Thank-you', 'For everything');
  await ben.tap(/^Thank-you card.*New$/);
  await ben.tap(/Tap to open/);
  await ben.sees('For everything');
  await ben.sees('With love, Ana');
});

test('7. Holiday card window', async ({ page, couple: { ana } }) => {
  await setClock(page, '2027-02-01T12:00');
  await openHomeEntry(ana, 'Mailbox');
  await ana.tap('Write');
  await expect(ana.find('radio', 'Holiday')).toBeDisabled();
  await ana.sees('Holiday cards open on 11 February 2027: Valentine’s Day.');

  await setClock(page, '2027-02-12T12:00');
  await ana.tap('Holiday', 'radio');
  await expect(ana.find('radio', 'Valentine’s Day')).toBeChecked();
  await ana.type('Message', 'Be mine');
  await ana.tap('Send to Ben');
  await expect(ana.find('button', /^Valentine’s card.*Delivered$/)).toBeVisible();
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

test('9. Cycle prediction', async ({ page, couple: { ana } }) => {
  await setClock(page, '2027-04-28T12:00');
  await openHomeEntry(ana, 'Period');
  await ana.tap('Previous month');
  await logFlowOn(ana, '1 March');
  await logFlowOn(ana, '30 March');
  await ana.tap('Started today');

  await ana.sees('27 May');
  await ana.sees('The forecast uses 29 days, the average of 2 cycles.');
  await ana.tap('Next month');
  await ana.tap('Next month');
  await expect(ana.find('button', '27 May 2027, Predicted period')).toBeVisible();
  await expect(ana.find('button', '13 May 2027, Likely ovulation')).toBeVisible();
});

test('10. Proxy logging', async ({ couple: { ana, ben } }) => {
  await openHomeEntry(ana, 'Period');
  await ben.tap('Settings', 'link');
  await ben.tap('Proxy mode', 'switch');
  await ben.tap('Home', 'link');
  await openHomeEntry(ben, 'Period');
  await ben.tap('9 March 2027');
  await ben.tap('Heavy', 'radio');
  await ben.tap('Cramps', 'checkbox');
  await ben.tap('Save');

  await ana.tap('9 March 2027, Heavy flow · Cramps, Logged by Ben');
  await ana.sees('Logged by Ben');
  await expect(ana.find('checkbox', 'Cramps')).toBeChecked();
});

test('11. Shared calendar', async ({ page, couple: { ana, ben } }) => {
  await openHomeEntry(ana, 'Calendar');
  await ana.tap('New event');
  await ana.type('Title', 'First kiss');
  await ana.tap('Anniversary', 'radio');
  await pickDate(ana, 'First day', '2024-03-20');
  await expect(ana.find('radio', 'Yearly')).toBeChecked();
  await expect(ana.find('checkbox', '1 day')).toBeChecked();
  await ben.press('Kill the app');
  await ana.tap('Add to our calendar');
  await expect(ben.lockScreen).toHaveText([/There is a new event on your calendar/]);

  await ana.press('Kill the app');
  await setClock(page, '2027-03-19T09:00');
  await expect(ben.lockScreen).toHaveText([/You have a reminder/, /new event/]);
  await expect(ana.lockScreen).toHaveText([/First kiss.*Tomorrow/]);
});

test('12. Export and delete', async ({ page, couple: { ana, ben } }) => {
  await sendCard(ana, 'Thank-you', 'For everything');
  await ana.tap('Home', 'link');
  await openHomeEntry(ana, 'Period');
  await ana.tap('Started today');
  await ana.tap('Ask for Pads');
  await openHomeEntry(ben, 'Calendar');
  await ben.tap('New event');
  await ben.type('Title', 'Dinner');
  await ben.tap('Add to our calendar');
  await expect(ana.banner).toContainText('Dinner');

  await openSetting(ana, 'Export data');
  const archive = await downloadExport(page, ana);
  expect(archive).toMatchObject({
    tasks: [{ item: 'Pads' }],
    cards: [{ body: 'For everything' }],
    cycleDays: [{ date: '2027-03-10', flow: 'medium' }],
    events: [{ title: 'Dinner' }],
  });

  await ana.tap('Back');
  await ana.tap('Delete account');
  await ana.tap('Delete my account');
  await ana.tap('Delete it for good');
  await ana.sees('Type the word DELETE first.');
  await ana.type('Type DELETE to confirm', 'delete ');
  await ana.tap('Delete it for good');
  await ben.sees('Pair with your partner');

  const email = archive.user.authId;
  await ana.type('E-mail address', email);
  await ana.tap('Send my code');
  await expect(page.getByRole('listitem').filter({ hasText: email })).toHaveCount(2);
  await ana.type('Sign-in code', await codeSentTo(page, email));
  await expect(ana.find('textbox', 'Nickname')).toBeEmpty();
  await fillProfile(ana, 'Ana');
  await ana.sees('Your invite code');
});
