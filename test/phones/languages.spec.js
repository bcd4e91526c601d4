import { expect, test } from './support/fixtures.js';
import { fillPickup, openSetting } from './support/journeys.js';

test("signs in in the phone's language, refusals and mail included", async ({ page, ana }) => {
  await ana.sees('Welcome');
  await ana.choose('City', 'Mexico City');
  await ana.type('Correo electrónico', 'ana@');
  await ana.tap('Enviar mi código');
  await ana.sees('Eso no parece una dirección de correo.');
  await ana.type('Correo electrónico', 'ana@example.com');
  await ana.tap('Enviar mi código');
  await expect(page.getByRole('listitem').first()).toContainText('Tu código de Kissmile es');
});

test('uses the chosen language after a restart and in pushes', async ({
  page,
  couple: { ana, ben },
}) => {
  await openSetting(ben, /^Language/);
  const savedResponse = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await ben.tap('繁體中文', 'radio');
  await savedResponse;
  await ben.press('Kill the app');
  await fillPickup(ana);
  await ana.tap('Ask Ben');
  await expect(ben.lockScreen).toContainText('你有一項新請求。');
  await ben.lockScreen.click();
  await expect(ben.find('button', '接受')).toBeVisible();
});
