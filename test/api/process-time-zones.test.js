import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { execa } from 'execa';
import { ROOT } from '../../dev/server/expo.js';

const TEST_FILES = [
  'test/rules/calendar.test.js',
  'test/rules/occasions.test.js',
  'test/api/cards.test.js',
  'test/api/events.test.js',
  'test/sync/reminders.test.js',
];

describe('the card and calendar tests', () => {
  for (const timeZone of ['UTC', 'Pacific/Auckland', 'America/Los_Angeles']) {
    it(`pass with the process in ${timeZone}`, async () => {
      const { exitCode, stdout } = await execa(
        process.execPath,
        ['--test', '--test-force-exit', '--test-reporter=tap', ...TEST_FILES],
        // With NODE_TEST_CONTEXT set, a nested test runner skips its files.
        { cwd: ROOT, env: { TZ: timeZone, NODE_TEST_CONTEXT: undefined }, reject: false },
      );
      assert.equal(exitCode, 0, stdout);
      assert.match(stdout, /^# pass [1-9]\d/m);
    });
  }
});
