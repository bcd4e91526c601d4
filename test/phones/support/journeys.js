import { randomUUID } from 'node:crypto';
import { json as readJson } from 'node:stream/consumers';

export async function codeSentTo(page, address) {
  const message = page.getByRole('listitem').filter({ hasText: address }).first();
  return /\b\d{6}\b/.exec(await message.locator('span').innerText())[0];
}

export async function askForCode(phone) {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  await phone.type('E-mail address', email);
  await phone.tap('Send my code');
  return email;
}

export async function fillProfile(phone, nickname, gender = 'Other') {
  await phone.type('Nickname', nickname);
  await phone.tap(gender, 'radio');
  await phone.tap('Continue');
}

export async function signUp(page, phone, nickname, gender) {
  await phone.type('Sign-in code', await codeSentTo(page, await askForCode(phone)));
  await fillProfile(phone, nickname, gender);
}

export const inviteCodeOf = (phone) => phone.text(/^[A-Z\d]{6}$/).innerText();

export async function enterInviteCode(phone, code) {
  await phone.type('Or enter your partner’s code', code);
  await phone.tap('Pair us up');
}

export async function fillPickup(phone, note = 'By the clock') {
  const map = phone.find('img', 'Map. Tap to place a pin.');
  await phone.tap('Pick-up');
  await map.click({ position: { x: 120, y: 90 } });
  await map.click({ position: { x: 190, y: 140 } });
  await phone.type('Pick-up point', 'Station');
  await phone.type('Destination', 'Our flat');
  await phone.type('Note (optional)', note);
}

/** Ana asks, and both end on the ride's screen. */
export async function askForRide({ ana, ben }, note) {
  await fillPickup(ana, note);
  await ana.tap('Ask Ben');
  await ana.tap(/^Your pick-up/);
  await ben.tap(/^Pick up Ana/);
}

export async function acceptAndStart(phone, { isRain } = {}) {
  await phone.tap('Accept');
  await phone.tap('Start');
  if (isRain) await phone.tap(/It’s raining/, 'checkbox');
  await phone.tap('Start the ride');
}

/** Locates an entry of Home's grid. The closed drawer, earlier in the page, has the same labels. */
export const findHomeEntry = (phone, label) =>
  phone.find('button', new RegExp(`^${label}(: \\d+)?$`)).last();

export const openHomeEntry = (phone, label) => findHomeEntry(phone, label).click();

export async function openDrawerEntry(phone, label) {
  await phone.tap('Open menu');
  await phone.app.getByRole('navigation').getByRole('button', { name: label }).click();
}

export async function openSetting(phone, label) {
  await phone.tap('Settings', 'link');
  await phone.tap(label);
}

/** `dayAndMonth` is like "1 March", and must be in the month that Period shows. */
export async function logFlowOn(phone, dayAndMonth, flow = 'Medium') {
  await phone.tap(new RegExp(`^${dayAndMonth} 2027`));
  await phone.tap(flow, 'radio');
  await phone.tap('Save');
}

/** Returns the archive that the open Export screen produces. */
export async function downloadExport(page, phone) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    phone.tap('Create my file'),
  ]);
  return readJson(await download.createReadStream());
}

export async function addWishItem(phone, text, category) {
  await phone.type('Add an item', text);
  if (category) await phone.tap(category, 'radio');
  await phone.find('textbox', 'Add an item').press('Enter');
  await phone.find('checkbox', text).waitFor();
}

/** Moves the clock with the dev controls. `localTime` is YYYY-MM-DDTHH:mm in the page's zone. */
export async function setClock(page, localTime) {
  await page.getByLabel('Date and time').fill(localTime);
  await page.getByRole('button', { name: 'Go to that time' }).click();
  await page.waitForFunction(
    (time) => Math.abs(window.desk.clock.now() - new Date(time)) < 60_000,
    localTime,
  );
}

export async function pickDate(phone, fieldLabel, date) {
  const field = phone.find('button', new RegExp(`^${fieldLabel}`));
  await field.click();
  await phone.app.getByLabel('Pick a date').fill(date);
  await field.click();
}

export async function sendCard(phone, kindLabel, message) {
  await phone.tap('Add');
  await phone.app.getByRole('dialog').getByText('Write a card').click();
  await phone.tap(kindLabel, 'radio');
  await phone.type('Message', message);
  await phone.tap(/^(Send to|Set it adrift)/);
}
