import { expect, test } from './support/fixtures.js';
import { logFlowOn, openHomeEntry, setClock } from './support/journeys.js';

test('logs and forecasts offline, and sends it later', async ({ couple: { ana, ben } }) => {
  await ana.choose('Network', 'Airplane mode');
  await openHomeEntry(ana, 'Period');
  await ana.tap('Started today');
  await ana.sees('7 April');
  await ana.sees('Today · Will send when online');

  await ana.choose('Network', 'Online');
  await openHomeEntry(ben, 'Period');
  await ben.sees('Today · Logged by Ana');
});

test('names the predicted start and how late it is', async ({ page, couple: { ana } }) => {
  await openHomeEntry(ana, 'Period');
  await logFlowOn(ana, '1 March');
  await setClock(page, '2027-03-31T12:00');
  await ana.sees('2 days late');
  await ana.sees('29 March');
});

test('hides the log from the partner at once', async ({ couple: { ana, ben } }) => {
  for (const phone of [ana, ben]) await openHomeEntry(phone, 'Period');
  await ana.sees('Before your first entry');
  await ana.tap('Started today');
  await ben.sees('7 April');

  await ana.tap('Share my log with Ben', 'switch');
  await ana.sees('Visible only to you');
  await ben.sees('Ana’s log is private');
  await expect(ben.text('7 April')).toBeHidden();
});

test('asks about a month that was not logged', async ({ page, couple: { ana } }) => {
  await setClock(page, '2027-05-30T12:00');
  await openHomeEntry(ana, 'Period');
  for (const start of ['24 May', '26 April', '1 March', '1 February', '4 January']) {
    await logFlowOn(ana, start);
    await ana.tap('Previous month');
  }
  await ana.sees('28 June');
  await ana.sees('The cycle from 1 March lasted 56 days. Did a period go unlogged?');
  await ana.tap('Yes, leave it out');
  await ana.sees('21 June');

  await ana.tap('Cycle from 1 March: 56 days, left out', 'checkbox');
  await ana.sees('28 June');
});

test('asks about flow that looks like spotting', async ({ page, couple: { ana } }) => {
  await setClock(page, '2027-03-20T12:00');
  await openHomeEntry(ana, 'Period');
  await logFlowOn(ana, '1 March');
  await logFlowOn(ana, '14 March', 'Light');
  await ana.tap('Yes, spotting');
  await ana.sees('No flow · Spotting');
  await ana.sees('29 March');
});

test("shows a newer note in place of the proxy's emptied draft", async ({
  couple: { ana, ben },
}) => {
  for (const phone of [ana, ben]) await openHomeEntry(phone, 'Period');
  await ben.tap('Proxy mode', 'switch');
  await ben.tap('Log today');
  await ben.type('Note (optional)', 'x');
  await ben.type('Note (optional)', '');
  await ana.tap('Log today');
  await ana.type('Note (optional)', 'Mine');
  await ana.tap('Save');
  await expect(ben.find('textbox', 'Note (optional)')).toHaveValue('Mine');
});

test("says that a day's unsaved note is a draft", async ({ couple: { ana } }) => {
  await openHomeEntry(ana, 'Period');
  await ana.tap(/^Today, /);
  await ana.type('Note (optional)', 'Tired');
  await ana.tap('Close');
  await ana.tap(/^Today, /);
  await ana.sees('This is a draft that you left earlier.');
});

test('clears a day on both phones', async ({ couple: { ana, ben } }) => {
  for (const phone of [ana, ben]) await openHomeEntry(phone, 'Period');
  await logFlowOn(ana, '1 March');
  await ben.sees('29 March');
  await ana.tap(/^1 March 2027/);
  await ana.tap('Clear this day');
  await ana.tap('Yes, clear it');
  for (const phone of [ana, ben]) await phone.sees('No period logged yet');
});

test('opens Period from a reminder that does not mention it', async ({ page, couple: { ana } }) => {
  await openHomeEntry(ana, 'Period');
  const savedResponse = page.waitForResponse((response) => response.status() === 201);
  await logFlowOn(ana, '1 March');
  await savedResponse;
  await ana.press('Kill the app');
  await setClock(page, '2027-03-27T09:00');
  await expect(ana.lockScreen).toHaveText(['KissmileYou have a reminder.']);
  await ana.lockScreen.click();
  await ana.sees('In 2 days');
});

test('says that a period is under way, and when the next is due', async ({ couple: { ana } }) => {
  await openHomeEntry(ana, 'Period');
  await logFlowOn(ana, '9 March');
  await ana.sees('Period, day 2');
  await ana.sees('Next period');
  await ana.sees('6 April');
});

test("saves yesterday's flow when only a symptom is ticked", async ({ couple: { ana, ben } }) => {
  for (const phone of [ana, ben]) await openHomeEntry(phone, 'Period');
  await logFlowOn(ana, '9 March', 'Heavy');
  await ana.tap('Log today');
  await expect(ana.find('radio', 'Heavy')).toBeChecked();
  await ana.tap('Cramps', 'checkbox');
  await ana.tap('Save');
  await ben.sees('Heavy flow · Cramps');
});

test('logs a whole past period from its first day and its length', async ({
  couple: { ana, ben },
}) => {
  for (const phone of [ana, ben]) await openHomeEntry(phone, 'Period');
  await logFlowOn(ana, '1 March');
  await ana.tap('2 days');
  await expect(ben.find('button', '2 March 2027, Medium flow, Logged by Ana')).toBeVisible();
  await expect(ana.find('button', /Predicted period$/)).toHaveCount(2);
});
