import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures.js';
import {
  addWishItem,
  askForCode,
  codeSentTo,
  enterInviteCode,
  fillPickup,
  fillProfile,
  inviteCodeOf,
  openDrawerEntry,
  openHomeEntry,
  openSetting,
  signUp,
} from './support/journeys.js';

// A colour measured while it fades in is not the one that people read.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Sets the colour scheme. Returns a function that waits for a text on each phone, then runs axe. */
async function prepareAudit({ page, ana, ben }, scheme) {
  if (scheme === 'dark') for (const phone of [ana, ben]) await phone.switchOn('Dark mode');
  return async function checkBothPhones(anaText, benText) {
    await ana.sees(anaText);
    await ben.sees(benText);
    await expect(async () => {
      const { violations } = await new AxeBuilder({ page })
        .include('iframe')
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
        .analyze();
      expect(
        violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
      ).toEqual([]);
    }).toPass({ timeout: 30_000 });
  };
}

for (const scheme of ['light', 'dark']) {
  test(`shopping, achievements and theme meet WCAG AA in ${scheme} mode`, async ({
    page,
    ana,
    ben,
  }) => {
    const checkBothPhones = await prepareAudit({ page, ana, ben }, scheme);
    await page.getByRole('button', { name: 'Sign in a sample couple' }).click();

    await ana.tap(/^Buy for Theo/);
    await openHomeEntry(ben, 'Shopping');
    await checkBothPhones('Theo asks you to buy this', 'Ask again');

    for (const phone of [ana, ben]) await phone.tap('Back');
    for (const phone of [ana, ben]) await openHomeEntry(phone, 'Wish list');
    await addWishItem(ana, 'Limes');
    await ben.tap(/^Edit Coffee beans/);
    await checkBothPhones('Added “Limes”', 'Edit item');

    await ben.tap('Close');
    await openDrawerEntry(ana, 'Achievements');
    await openDrawerEntry(ben, 'Theme');
    await checkBothPhones('Coin history', 'Our colour');
  });

  test(`cards and the calendar meet WCAG AA in ${scheme} mode`, async ({ page, ana, ben }) => {
    const checkBothPhones = await prepareAudit({ page, ana, ben }, scheme);
    await page.getByRole('button', { name: 'Sign in a sample couple' }).click();

    await openHomeEntry(ana, 'Mailbox');
    await openHomeEntry(ben, 'Calendar');
    await checkBothPhones('Inbox · 1 new', 'March 2027');

    await ana.tap(/^Drift bottle/);
    await ben.tap('Agenda', 'tab');
    await checkBothPhones('Tap to open', 'Dinner by the river');

    await ana.tap(/Tap to open/);
    await ben.tap(/^Dinner by the river/);
    await checkBothPhones('From somewhere at sea', 'The table by the window is booked.');

    await ana.tap('Write back');
    await ben.tap('Edit event');
    await checkBothPhones('Kind of card', 'Save changes');
  });

  test(`the period log and settings meet WCAG AA in ${scheme} mode`, async ({ page, ana, ben }) => {
    const checkBothPhones = await prepareAudit({ page, ana, ben }, scheme);
    await page.getByRole('button', { name: 'Sign in a sample couple' }).click();

    for (const phone of [ana, ben]) await openHomeEntry(phone, 'Period');
    await ben.tap('Log today');
    await checkBothPhones('Past cycles', 'Symptoms');

    await ben.tap('Close');
    await ana.tap('Settings', 'link');
    await openSetting(ben, 'Notifications');
    await checkBothPhones('App lock', 'Period reminders');

    await ben.tap('Back');
    await ana.tap('Permissions');
    await ben.tap('Export data');
    await checkBothPhones('Camera', 'A copy of everything');

    for (const phone of [ana, ben]) await phone.tap('Back');
    await ana.tap(/^Privacy/);
    await ben.tap('Delete account');
    await ben.tap('Delete my account');
    await checkBothPhones('Just the two of you', 'Type DELETE to confirm');
  });

  test(`coupons, saved places and the recap meet WCAG AA in ${scheme} mode`, async ({
    page,
    ana,
    ben,
  }) => {
    const checkBothPhones = await prepareAudit({ page, ana, ben }, scheme);
    await page.getByRole('button', { name: 'Sign in a sample couple' }).click();

    await openDrawerEntry(ana, 'Coupons');
    await ana.tap(/^From me/, 'tab');
    await openHomeEntry(ben, 'Pick-up');
    await checkBothPhones('You owe Theo this', 'Ask again');

    await ana.tap('New coupon');
    await ben.tap('Back');
    await openDrawerEntry(ben, 'Our month');
    await checkBothPhones('What you offer', 'driven');
  });

  test(`sign-in and pick-ups meet WCAG AA in ${scheme} mode`, async ({ page, ana, ben }) => {
    const checkBothPhones = await prepareAudit({ page, ana, ben }, scheme);

    const email = await askForCode(ana);
    await checkBothPhones('Enter your code', 'Welcome');
    await ana.type('Sign-in code', await codeSentTo(page, email));
    await ana.tap('Continue');
    await signUp(page, ben, 'Ben');
    await checkBothPhones('Please fill this in.', 'Your invite code');

    await fillProfile(ana, 'Ana');
    await enterInviteCode(ana, await inviteCodeOf(ben));
    await fillPickup(ana);
    await checkBothPhones('New pick-up', 'Open tasks');

    await ana.tap('Ask Ben');
    await ben.tap(/^Pick up Ana/);
    await ben.tap('Accept');
    await ben.tap('Start');
    await checkBothPhones('Accepted', 'Ready to go?');

    await ben.tap('Start the ride');
    await ana.tap('Activity', 'link');
    await checkBothPhones('Ben has set off', 'You’re on the way');

    await ben.tap('Complete');
    await ana.tap('History', 'link');
    await checkBothPhones('+10', 'The first of many extra miles.');
    await ben.tap('Lovely!');
    await checkBothPhones('+10', '10 kiss coins');

    await openSetting(ana, /^Profile/);
    await ben.tap('Back');
    await ben.tap('Open menu');
    await checkBothPhones('Save changes', 'Together');
  });
}
