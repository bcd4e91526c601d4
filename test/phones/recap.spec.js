import { expect, test } from './support/fixtures.js';
import { openDrawerEntry, sendCard } from './support/journeys.js';

test("adds up the sample couple's months and year", async ({ sampleCouple: { maya } }) => {
  await maya.tap(/Our month$/, 'link');
  await expect(maya.find('group', 'rides: 2')).toBeVisible();
  await expect(maya.find('button', 'Next month')).toBeDisabled();
  await maya.tap('Previous month');
  await expect(maya.find('group', 'purchases: 2')).toBeVisible();
  await maya.tap('Year', 'tab');
  await expect(maya.find('group', 'rides: 5')).toBeVisible();
});

test("follows the partner's card at once", async ({ couple: { ana, ben } }) => {
  await openDrawerEntry(ana, 'Our month');
  await ana.sees('A quiet one');
  await sendCard(ben, 'Thank-you', 'Thanks');
  await expect(ana.find('group', 'card: 1')).toBeVisible();
});
