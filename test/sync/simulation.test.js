import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { execaNode } from 'execa';

// In processes of their own, to use every core.
describe('two phones end equal to the server', { concurrency: true }, () => {
  for (const seed of ['1', '2', '3', '4']) {
    it(`with nothing lost or doubled, in 250 random histories from seed ${seed}`, async () => {
      const { stdout } = await execaNode(new URL('simulation/run.js', import.meta.url), [
        seed,
        '250',
      ]);
      const { histories, ridesWithRoutes, refusals } = JSON.parse(stdout);
      assert.equal(histories, 250);
      assert.ok(ridesWithRoutes >= 10 && refusals >= 10, `The histories are too tame: ${stdout}`);
    });
  }
});
