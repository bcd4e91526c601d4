import axe from 'axe-core';
import { expect, test } from './support/fixtures.js';
import { visitAllScreens } from './support/screen-tour.js';

// A colour measured while it fades in is not the one that people read.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  resultTypes: ['violations'],
};

async function listViolations(phone) {
  const body = phone.app.locator('body');
  // Injecting axe takes longer than a scan, so it is done once for each launch of the app.
  if (!(await body.evaluate(() => 'axe' in window)))
    await body.evaluate((element, source) => void window.eval(source), axe.source);
  const violations = await body.evaluate(
    async (element, options) => (await window.axe.run(options)).violations,
    AXE_OPTIONS,
  );
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test('the scan reports a button that has no name', async ({ ana }) => {
  await ana.find('button', 'Send my code').evaluate((button) => button.replaceChildren());
  expect(await listViolations(ana)).toEqual([expect.stringMatching(/^button-name/)]);
});

for (const scheme of ['light', 'dark']) {
  test(`every screen meets WCAG AA in ${scheme} mode`, async ({ page, sampleCouple }) => {
    test.slow();
    if (scheme === 'dark')
      for (const phone of Object.values(sampleCouple)) await phone.switchOn('Dark mode');
    for await (const { screenName, phone } of visitAllScreens(page, sampleCouple))
      await expect.poll(() => listViolations(phone), { message: screenName }).toEqual([]);
  });
}
