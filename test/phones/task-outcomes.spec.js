import { fixesOver } from '../support/rides.js';
import { expect, test } from './support/fixtures.js';
import { acceptAndStart, askForRide, fillPickup, openHomeEntry } from './support/journeys.js';

async function askForPurchase(phone) {
  await openHomeEntry(phone, 'Shopping');
  await phone.type('Item', 'Oat milk');
  await phone.tap('Ask Ben');
  await phone.tap(/^Your request/);
}

test('a declined ride can be requested again', async ({ couple, ana, ben }) => {
  await askForRide(couple, 'North exit');
  await ben.tap('Decline');
  await ben.tap('Decline the ride');
  await ana.tap('Ask again');
  await ana.tap('Ask Ben');
  await ben.tap('Back');
  await ben.tap(/^Pick up Ana.*Requested.*Station.*Our flat/);
  await ben.sees('North exit');
});

test('a declined purchase fills the form again', async ({ couple: { ana, ben } }) => {
  await askForPurchase(ana);
  await ben.tap(/^Buy for Ana/);
  await ben.tap('Decline');
  await ben.app
    .getByRole('dialog')
    .getByRole('button', { name: /decline/i })
    .click();
  await ana.tap('Ask again');
  await expect(ana.find('textbox', 'Item')).toHaveValue('Oat milk');
});

test('a purchase labels the time of its request', async ({ couple: { ana } }) => {
  await askForPurchase(ana);
  await ana.sees(/^Asked: Today, /);
});

test('Complete far from the destination can be taken back', async ({ couple, ben }) => {
  await askForRide(couple);
  await acceptAndStart(ben);
  await ben.sees('Sharing your location with Ana');
  await ben.drive(fixesOver(400, 3, 0));
  await ben.tap('Complete');
  await ben.tap('Keep driving');
  await ben.sees('You’re on the way');
});

test('the driver sees the places and the note without scrolling', async ({ couple, ben }) => {
  await askForRide(couple, 'North exit');
  await acceptAndStart(ben);
  await ben.sees('Sharing your location with Ana');
  for (const text of ['Station', 'Our flat', 'North exit', 'I’m outside'])
    await expect(ben.text(text)).toBeInViewport();
});

test('History names the partner who earned the coins', async ({ sampleCouple: { maya } }) => {
  await maya.tap('History', 'link');
  const card = maya.find('button', /^Your pick-up.*Completed/).first();
  await expect(card).toContainText(/Theo earned \d+ kiss coins/);
  await expect(card).not.toContainText('+');
});

test('a restored draft offers to start over', async ({ couple: { ana } }) => {
  const notice = ana.text('This is a draft that you left earlier.');
  await fillPickup(ana);
  await expect(notice).toBeHidden();
  await ana.tap('Back');
  await openHomeEntry(ana, 'Pick-up');
  await expect(notice).toBeVisible();
  await ana.tap('Start over');
  await ana.tap('Yes, start over');
  await expect(ana.find('textbox', 'Pick-up point')).toHaveValue('');
  await expect(notice).toBeHidden();
});
