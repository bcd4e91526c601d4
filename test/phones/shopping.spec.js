import { SAMPLE_PHOTO } from '../../dev/server/sample-shopping.js';
import { expect, test } from './support/fixtures.js';
import { openHomeEntry } from './support/journeys.js';

async function chooseFromLibrary(page, phone, buffer) {
  const chooserPromise = page.waitForEvent('filechooser');
  await phone.tap('Library');
  await (await chooserPromise).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

async function fillRequest(phone) {
  await openHomeEntry(phone, 'Shopping');
  await phone.tap('Drinks', 'radio');
  await phone.type('Item', 'Oat milk');
  await phone.tap('One more');
  await phone.type('Budget (optional)', '12,50');
}

test('a request with a photo made offline arrives whole', async ({
  page,
  couple: { ana, ben },
}) => {
  await ana.choose('Network', 'Airplane mode');
  await fillRequest(ana);
  await chooseFromLibrary(page, ana, SAMPLE_PHOTO);
  await ana.tap('Ask Ben');
  await ana.sees('Will send when online');
  await ana.press('Kill the app');
  await ana.choose('Network', 'Online');
  await ana.press('Open Kissmile');

  await ben.tap(/^Buy for Ana/);
  for (const text of ['Oat milk', 'Drinks', '2 of them', 'Up to £12.50']) await ben.sees(text);
  await expect(ben.app.getByAltText('Photo of Oat milk')).toHaveJSProperty('naturalWidth', 960);
});

test('a purchase shows in the coin history', async ({ couple: { ana, ben } }) => {
  await fillRequest(ana);
  await ana.tap('Ask Ben');
  await ben.tap(/^Buy for Ana/);
  await ben.tap('Accept');
  await ben.tap('Bought');
  await ben.sees('5 kiss coins');

  await ben.tap('Back');
  await openHomeEntry(ben, 'Achievements');
  await expect(ben.find('button', /^Bought “Oat milk”.*5 kiss coins$/)).toBeVisible();
});

test('a recent item fills the form in one tap', async ({ couple: { ana } }) => {
  await fillRequest(ana);
  await ana.tap('Ask Ben');
  await openHomeEntry(ana, 'Shopping');
  await ana.tap('Oat milk');

  await expect(ana.find('radio', 'Drinks')).toBeChecked();
  await expect(ana.find('textbox', 'Item')).toHaveValue('Oat milk');
  await expect(ana.find('textbox', 'Quantity')).toHaveValue('2');
});

test("a recent item does not inherit a draft's photo", async ({ couple: { ana } }) => {
  await fillRequest(ana);
  await ana.tap('Ask Ben');
  await openHomeEntry(ana, 'Shopping');
  await ana.tap('Camera');
  await ana.sees('Remove photo');
  await ana.tap('Oat milk');
  await expect(ana.text('Remove photo')).toBeHidden();
});

test('a file that is not an image is refused at the field', async ({ page, couple: { ana } }) => {
  await fillRequest(ana);
  await chooseFromLibrary(page, ana, Buffer.from('Not an image'));
  await ana.sees('That could not be opened as a photo. Try another one.');
});

test('a denied camera offers the settings', async ({ page, couple: { ana } }) => {
  await page.getByRole('checkbox', { name: 'Camera' }).first().uncheck();
  await openHomeEntry(ana, 'Shopping');
  await ana.tap('Camera');
  await expect(ana.find('button', 'Open settings')).toBeVisible();
});
