import { expect, test } from './support/fixtures.js';
import { openHomeEntry, openSetting, pickDate, setClock } from './support/journeys.js';

// Ana, in Rome, adds a weekly event at 19:00 from Wednesday 10 March to 24 March 2027.
test.beforeEach(async ({ couple: { ana, ben } }) => {
  for (const phone of [ana, ben]) await openHomeEntry(phone, 'Calendar');
  await ana.tap('New event');
  await ana.type('Title', 'Call');
  await ana.tap('Weekly', 'radio');
  await pickDate(ana, 'Last day', '2027-03-24');
  await ana.tap('Add to our calendar');
  await ben.sees('Call');
});

const expectEventDays = (phone, expectedDays) =>
  expect(phone.find('button', /, 1 event$/)).toHaveText(expectedDays);

test('a repeat ends on its last day', async ({ ben }) => {
  await expectEventDays(ben, ['10', '17', '24']);
});

test('a rename from a later occurrence keeps the start and a skip', async ({ ana, ben }) => {
  await ana.tap(/^17 March/);
  await ana.tap(/^Call/);
  await ana.tap('Skip this one');
  await ana.tap('Back');

  await ben.tap(/^24 March/);
  await ben.tap(/^Call/);
  await ben.tap('Edit event');
  await ben.type('Title', 'Long call');
  await ben.tap('Save changes');

  await ana.tap('Today');
  await ana.sees('Long call');
  await expectEventDays(ana, ['10', '24']);
});

test('a draft keeps the day that it was started from', async ({ ana }) => {
  await ana.tap(/^25 March/);
  await ana.tap('Nothing yet. Plan something');
  await ana.type('Title', 'Concert');
  await ana.tap('Back');
  await ana.tap('Add');
  await ana.tap(/^Add an event/);
  await expect(ana.find('button', 'Day: 25 March 2027')).toBeVisible();
});

test("a newly chosen day replaces a draft's day", async ({ ana }) => {
  await ana.tap('New event');
  await pickDate(ana, 'Day', '2027-03-15');
  await ana.tap('Back');
  await ana.tap(/^25 March/);
  await ana.tap('Nothing yet. Plan something');
  await expect(ana.find('button', 'Day: 25 March 2027')).toBeVisible();
});

test('a deleted series leaves both calendars', async ({ ana, ben }) => {
  await ben.tap(/^Call/);
  await ben.tap('Delete');
  await ben.tap('Delete every repeat');
  for (const phone of [ana, ben]) await phone.sees('Nothing yet. Plan something');
});

test("an event shows both times, on each phone's own kind of clock", async ({ ana, ben }) => {
  await ben.choose('City', 'Los Angeles');
  await ana.sees('19:00 · 10:00 for Ben');
  await ben.sees(/^10:00\sAM · 7:00\sPM for Ana$/);
});

test("the week starts on the phone's first weekday", async ({ ana, ben }) => {
  await ben.choose('City', 'Los Angeles');
  await expect(ana.app.getByText(/^(Sun|Mon)$/)).toHaveText(['Mon', 'Sun']);
  await expect(ben.app.getByText(/^(Sun|Mon)$/)).toHaveText(['Sun', 'Mon']);
});

test('Home counts down to the next occurrence', async ({ page, ben }) => {
  await ben.tap('Home', 'link');
  await setClock(page, '2027-03-14T12:00');
  await expect(ben.find('button', /^Call Wed 17 Mar, 19:00 In 3 days$/)).toBeVisible();
});

test("a birthday appears on the partner's calendar", async ({ ana, ben }) => {
  await openSetting(ana, /^Profile/);
  await pickDate(ana, 'Birthday', '1996-03-28');
  await ana.tap('Save changes');
  await ben.tap('Agenda', 'tab');
  await ben.sees('Ana’s birthday');
});
