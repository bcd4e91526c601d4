import { test as base, expect } from '@playwright/test';
import { createTestDatabase } from '../../support/database.js';
import { handsetOn } from './handset.js';
import { enterInviteCode, inviteCodeOf, signUp } from './journeys.js';
import { startPreview } from './preview.js';

export { expect };

export const test = base.extend({
  preview: [
    // Playwright reads a fixture's needs from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const database = await createTestDatabase();
      const preview = await startPreview(database.url);
      await provide(preview);
      await preview.stop();
      await database.drop();
    },
    { scope: 'worker' },
  ],

  async page({ page, preview: { url } }, provide) {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('request', (request) => {
      if (!new URL(request.url()).origin.startsWith('http://127.0.0.1:'))
        problems.push(request.url());
    });
    const offsetMs = Date.parse('2027-03-10T12:00+01:00') - Date.now();
    await page.request.post(`${url}/dev/clock`, { data: { offsetMs } });
    await page.request.post(`${url}/dev/fault`, { data: { kind: null } });
    await page.goto(url);
    await provide(page);
    expect(problems).toEqual([]);
  },

  ana: ({ page }, provide) => provide(handsetOn(page, 'Left phone')),
  ben: ({ page }, provide) => provide(handsetOn(page, 'Right phone')),

  async sampleCouple({ page, ana: maya, ben: theo }, provide) {
    await page.getByRole('button', { name: 'Sign in a sample couple' }).click();
    await maya.sees('Your pick-up');
    await theo.sees('Pick up Maya');
    await provide({ maya, theo });
  },

  async couple({ page, ana, ben }, provide) {
    await signUp(page, ana, 'Ana', 'Female');
    await signUp(page, ben, 'Ben', 'Male');
    await enterInviteCode(ana, await inviteCodeOf(ben));
    for (const phone of [ana, ben]) await phone.sees('No tasks yet — ask for something');
    await provide({ ana, ben });
  },
});
