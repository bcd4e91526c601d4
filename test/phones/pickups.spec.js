import { expect, test } from './support/fixtures.js';
import { askForRide, fillPickup } from './support/journeys.js';

test('a request is seen, edited and declined with a reason', async ({ couple: { ana, ben } }) => {
  await fillPickup(ana);
  await ana.tap('Ask Ben');
  await ana.sees('Not seen yet');
  await ben.tap(/^Pick up Ana/);
  await ana.sees('Seen by Ben');

  await ana.tap(/^Your pick-up/);
  await ana.tap('Edit request');
  await ana.type('Note (optional)', 'North exit');
  await ana.tap('Save changes');
  await ben.sees('North exit');

  await ben.tap('Decline');
  await ben.type('Reason (optional)', 'Flat tyre');
  await ben.tap('Decline the ride');
  await ana.sees('Ben can’t make it');
  await ana.sees('Flat tyre');
});

test('an edit that comes too late keeps its text and offers no second ride', async ({
  couple,
  ana,
  ben,
}) => {
  await askForRide(couple);
  await ana.tap('Edit request');
  await ana.type('Note (optional)', 'North exit');
  await ben.tap('Accept');
  await expect(ana.banner).toHaveText(/accepted/);
  await ana.tap('Save changes');
  await expect(ana.snackbar).toHaveText('Already accepted');
  await ana.tap('Back');
  await ana.sees(/North exit/);
  await expect(ana.find('button', 'Edit and resend')).toBeHidden();
});

test('a double tap on "Start the ride" does not end the ride', async ({ couple, ana, ben }) => {
  await askForRide(couple);
  await ben.tap('Accept');
  await ben.tap('Start');
  await ben.find('button', 'Start the ride').dblclick({ delay: 60 });
  await ana.sees('Ben is on the way');
  await ben.tap('Arrived at the destination');
  await ana.sees('You’re at the destination');
});

test('a half-filled form and a queued request survive the app being killed', async ({
  couple: { ana, ben },
}) => {
  async function restart() {
    await ana.press('Kill the app');
    await ana.press('Open Kissmile');
  }
  await ana.choose('Network', 'Airplane mode');
  await fillPickup(ana, 'Two suitcases');
  await restart();
  await ana.sees(/You’re offline/);
  await ana.tap('Pick-up');
  await expect(ana.find('textbox', 'Note (optional)')).toHaveValue('Two suitcases');

  await ana.tap('Ask Ben');
  await expect(ana.snackbar).toHaveText('Will send when online');
  await restart();
  await ana.sees('Will send when online');
  await ana.choose('Network', 'Online');
  await ben.sees('Pick up Ana');
  await ana.sees('Not seen yet');
});

test('a stale Accept says "Already cancelled" and the task refreshes', async ({
  couple,
  ana,
  ben,
}) => {
  await askForRide(couple);
  await ben.choose('Network', 'Airplane mode');
  await ana.tap('Cancel ride');
  await ana.tap('Yes, cancel it');
  await ben.tap('Accept');
  await ben.sees('Start when you set off');
  await expect(ana.text('Sending…')).toBeHidden();

  await ben.choose('Network', 'Online');
  await expect(ben.snackbar).toHaveText('Already cancelled');
  await ben.sees('Ana cancelled this ride');
});

test('a refused request keeps what was typed, ready to send again', async ({
  page,
  couple: { ana, ben },
}) => {
  const server = page.getByRole('combobox', { name: 'Server' });
  await server.selectOption('conflict');
  await fillPickup(ana, 'Bring the dog');
  await ana.tap('Ask Ben');
  await ana.sees('Not sent: Already accepted');

  await server.selectOption({ label: 'Works' });
  await ana.tap('Edit and resend');
  await ana.tap('Ask Ben');
  await ben.tap(/^Pick up Ana/);
  await ben.sees('Bring the dog');
  await expect(ana.text(/^Not sent/)).toBeHidden();
});
