import { expect, test } from './support/fixtures.js';
import { addWishItem, openHomeEntry } from './support/journeys.js';

function expectItems(phone, expectedTexts) {
  const getTexts = () =>
    phone.app.getByRole('checkbox').evaluateAll((boxes) => boxes.map((box) => box.ariaLabel));
  return expect.poll(getTexts).toEqual(expectedTexts);
}

async function startDrag(page, phone, index) {
  await phone.app.getByTestId('drag-handle').nth(index).hover();
  await page.mouse.down();
  // The list disables scrolling once it has started the drag.
  await expect(phone.app.getByTestId('open-wish-list')).toHaveCSS('overflow-y', 'hidden');
}

async function dragItem(page, phone, fromIndex, toIndex) {
  const target = await phone.app.getByTestId('drag-handle').nth(toIndex).boundingBox();
  await startDrag(page, phone, fromIndex);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 25 });
  await page.mouse.up();
}

test.beforeEach(async ({ couple: { ana, ben } }) => {
  for (const phone of [ana, ben]) await openHomeEntry(phone, 'Wish list');
});

test('pasted lines become separate items', async ({ ana, ben }) => {
  await ana.type('Add an item', '- tea\n- cola\n\n- juice');
  await expectItems(ben, ['tea', 'cola', 'juice']);
});

test('the add field keeps the focus for the next item', async ({ page, ana }) => {
  await ana.choose('Network', 'Airplane mode');
  await ana.tap('Add an item', 'textbox');
  await page.keyboard.type('tea\ncola\njuice\n');
  await expectItems(ana, ['tea', 'cola', 'juice']);
});

test('a drag reorders the list on both phones', async ({ page, ana, ben }) => {
  await ana.type('Add an item', 'tea\ncola\njuice');
  await expectItems(ben, ['tea', 'cola', 'juice']);
  await dragItem(page, ana, 2, 0);
  for (const phone of [ana, ben]) await expectItems(phone, ['juice', 'tea', 'cola']);
});

test('a row released exactly on its new offset is saved', async ({ page, ana, ben }) => {
  await ana.type('Add an item', 'tea\ncola');
  await expectItems(ben, ['tea', 'cola']);
  const handles = ana.app.getByTestId('drag-handle');
  const target = await handles.first().boundingBox();
  await startDrag(page, ana, 1);
  await page.mouse.move(target.x, target.y, { steps: 25 });

  let pointerY = target.y;
  await expect(async () => {
    const distance = Math.round(target.y - (await handles.last().boundingBox()).y);
    pointerY += distance;
    await page.mouse.move(target.x, pointerY);
    expect(distance).toBeCloseTo(0);
  }).toPass({ timeout: 30_000 });
  await page.mouse.up();
  await expectItems(ben, ['cola', 'tea']);
});

test('a drag into another group changes the category', async ({ page, ana, ben }) => {
  await addWishItem(ana, 'cola');
  await addWishItem(ana, 'tea', 'Drinks');
  await expectItems(ben, ['tea', 'cola']);
  await dragItem(page, ana, 1, 0);
  await expectItems(ben, ['cola', 'tea']);
  await expect(ben.find('heading', 'Other')).toBeHidden();
});

test('Undo reopens a ticked item on both phones', async ({ ana, ben }) => {
  await addWishItem(ana, 'tea');
  await ben.tap('tea', 'checkbox');
  await ana.sees('Nothing wanted right now');
  await ben.tap('Undo');
  for (const phone of [ana, ben]) await expect(phone.find('checkbox', 'tea')).not.toBeChecked();
});

test('an edit shows on the other phone', async ({ ana, ben }) => {
  await addWishItem(ana, 'tea');
  await ben.tap(/^Edit tea/);
  await ben.type('Item', 'green tea');
  await ben.tap('Save');
  await expectItems(ana, ['green tea']);
});

test('a deleted item leaves the other phone', async ({ ana, ben }) => {
  await addWishItem(ana, 'tea');
  await ben.tap(/^Edit tea/);
  await ben.tap('Delete');
  await ben.tap('Delete the item');
  await ana.sees('Nothing wanted right now');
});

test('an item typed before remembers its category, also offline', async ({ ana }) => {
  await ana.choose('Network', 'Airplane mode');
  await addWishItem(ana, 'Oat milk', 'Drinks');
  await ana.tap('Oat milk', 'checkbox');
  await ana.sees('Nothing wanted right now');
  await addWishItem(ana, 'oat MILK');
  await expect(ana.find('heading', 'Drinks')).toBeVisible();
});

test('"I’m heading to the shop" leads the partner to the add field', async ({ ana, ben }) => {
  await ana.tap('Home', 'link');
  await ben.tap('I’m heading to the shop');
  await ana.banner.filter({ hasText: 'Ben is heading to the shop' }).click();
  await expect(ana.find('textbox', 'Add an item')).toBeFocused();
});
