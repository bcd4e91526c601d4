import { expect, test } from './support/fixtures.js';
import { askForRide, fillPickup, openHomeEntry, setClock } from './support/journeys.js';

test('a task card changes its day after midnight', async ({ page, couple: { ana } }) => {
  await fillPickup(ana);
  await ana.tap('Ask Ben');
  await expect(ana.find('button', /^Your pick-up Today.*Not seen yet/)).toBeVisible();
  await setClock(page, '2027-03-11T00:01');
  await expect(ana.find('button', /^Your pick-up Yesterday/)).toBeVisible();
});

test('a declined ride stays until it is opened', async ({ couple, ana, ben }) => {
  await askForRide(couple);
  await ana.tap('Back');
  await ben.tap('Decline');
  await ben.tap('Decline the ride');
  await ana.tap(/^Your pick-up.*Declined/);
  await ana.sees('Ben can’t make it');
  await ana.tap('Back');
  await ana.sees('No tasks yet — ask for something');
});

test('the heart opens Theme until the start date is set', async ({ couple: { ana } }) => {
  await ana.tap('day together: 1, Set your day', 'link');
  await expect(ana.find('button', /^The day we began/)).toBeVisible();
});

test('Nudge says what it sent', async ({ couple: { ana } }) => {
  await openHomeEntry(ana, 'Nudge');
  await expect(ana.snackbar).toHaveText('Sent “Thinking of you” to Ben');
});

test('the empty state leaves Recent activity in view', async ({ couple: { ana, ben } }) => {
  await openHomeEntry(ana, 'Nudge');
  await expect(ben.text('Ana is thinking of you')).toBeInViewport();
});

test("a tap on the current screen's link scrolls to the top", async ({ couple: { ana } }) => {
  const firstRow = ana.find('button', /^Profile/);
  await ana.tap('Settings', 'link');
  await ana.find('button', /^Delete/).scrollIntoViewIfNeeded();
  await expect(firstRow).not.toBeInViewport();
  await ana.tap('Settings', 'link');
  await expect(firstRow).toBeInViewport();
});
