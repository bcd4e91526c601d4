import { expect, test } from './support/fixtures.js';
import { openDrawerEntry } from './support/journeys.js';

test('takes a coupon from a suggestion to the coin history', async ({
  sampleCouple: { maya, theo },
}) => {
  await openDrawerEntry(theo, 'Coupons');
  await theo.tap('From me', 'tab');
  await theo.tap(/A back massage/);
  await theo.type('Price in kiss coins', ' 15');
  await theo.tap('Offer it');

  await maya.tap(/Coupons, 1 owed$/, 'link');
  await maya.tap('For me', 'tab');
  await maya.tap(/^A back massage/);
  await maya.tap('Spend 15 kiss coins');
  await maya.sees('Theo owes you this');
  await expect(theo.banner).toContainText('Maya redeemed “A back massage”');

  await theo.tap(/You owe Maya this/);
  await theo.tap('Mark as given');
  await expect(maya.text('Theo owes you this')).toBeHidden();
  await openDrawerEntry(maya, 'Achievements');
  await maya.sees('Redeemed “A back massage”');
  await maya.sees('−15');
});

test('returns the coins of a coupon that is called off', async ({
  sampleCouple: { maya, theo },
}) => {
  await openDrawerEntry(theo, 'Achievements');
  const balance = parseInt(await theo.text(/^\d+ kiss coins$/).innerText());
  await openDrawerEntry(maya, 'Coupons');
  await maya.tap('From me · 1 owed', 'tab');
  await maya.tap(/You owe Theo this/);
  await maya.tap('Call it off');
  await theo.sees('Refund for “You pick the film”');
  await theo.sees(`${balance + 20} kiss coins`);
});

test('does not let the same coins be spent twice offline', async ({ sampleCouple: { theo } }) => {
  await openDrawerEntry(theo, 'Coupons');
  await theo.tap(/^A back massage/);
  await theo.choose('Network', 'Airplane mode');
  await theo.tap('Spend 50 kiss coins');
  await theo.sees('Will send when online');
  await theo.tap(/^A back massage.*more to go/);
  await expect(theo.find('button', 'Spend 50 kiss coins')).toBeDisabled();
});

test('leads from a raised price back to the coupon', async ({
  page,
  sampleCouple: { maya, theo },
}) => {
  await openDrawerEntry(maya, 'Coupons');
  await maya.tap(/^I do the dishes/);
  await maya.choose('Network', 'Airplane mode');
  await maya.tap('Spend 30 kiss coins');
  await maya.tap('Home', 'link');
  await openDrawerEntry(theo, 'Coupons');
  await theo.tap('From me', 'tab');
  await theo.tap(/^I do the dishes/);
  await theo.type('Price in kiss coins', '60');
  const savedResponse = page.waitForResponse(/\/coupons\/[\w-]+$/);
  await theo.tap(/^Save/);
  await savedResponse;

  await maya.choose('Network', 'Online');
  await maya.tap('See the coupon');
  await maya.tap(/^I do the dishes/);
  await expect(maya.find('button', 'Spend 60 kiss coins')).toBeEnabled();
});

test.describe('for someone who owes a coupon', () => {
  test.beforeEach(async ({ sampleCouple: { maya } }) => {
    await maya.tap(/Coupons, 1 owed$/, 'link');
  });

  test("opens from Home's badge on what is owed", async ({ sampleCouple: { maya } }) => {
    await maya.sees('You owe Theo this');
  });

  test('stays on its tab once nothing is owed', async ({ sampleCouple: { maya } }) => {
    await maya.tap(/You owe Theo this/);
    await maya.tap('Mark as given');
    await expect(maya.find('tab', 'From me')).toHaveAttribute('aria-selected', 'true');
  });
});

test('opens the form from the empty list', async ({ couple: { ana } }) => {
  await openDrawerEntry(ana, 'Coupons');
  await ana.tap('Offer a coupon');
  await expect(ana.find('textbox', 'What you offer')).toBeVisible();
});

test('offers a coupon from the Add sheet', async ({ sampleCouple: { theo } }) => {
  await theo.tap('Add');
  await theo.tap(/^Offer a coupon/);
  await theo.type('What you offer', 'A long walk');
  await theo.type('Price in kiss coins', '10');
  await theo.tap('Offer it');
  await expect(theo.find('textbox', 'What you offer')).toBeHidden();
  await theo.sees('A long walk');
});
