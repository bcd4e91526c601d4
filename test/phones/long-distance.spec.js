import { expect, test } from './support/fixtures.js';
import { openHomeEntry, setClock } from './support/journeys.js';

test("shows the partner's time on Home only while the clocks differ", async ({
  couple: { ana, ben },
}) => {
  await ben.choose('City', 'Tokyo');
  await ana.sees(/^It’s 20:0\d for Ben$/);
  await ben.choose('City', 'Berlin');
  await expect(ana.text(/for Ben$/)).toBeHidden();
});

test("says when a bottle lands on the partner's clock, across their clock change", async ({
  page,
  couple: { ana, ben },
}) => {
  await ben.choose('City', 'New York');
  // 23:00 on Saturday in New York, whose clocks go forward three hours later.
  await setClock(page, '2027-03-14T05:00');
  await openHomeEntry(ana, 'Mailbox');
  await ana.tap('Write');
  await ana.tap('Drift bottle', 'radio');
  await ana.sees(/^It lands when it’s 06:0\d for Ben$/);
});
