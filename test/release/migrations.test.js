import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, describe, it } from 'node:test';
import { runner } from 'node-pg-migrate';
import { signIn } from '../../dev/server/api-user.js';
import { ROOT } from '../../dev/server/expo.js';
import { startStack } from '../../dev/server/stack.js';
import { createTestDatabase, queryDatabase } from '../support/database.js';

describe('a database of release 0.1.0, after migration', () => {
  let database;
  let stack;
  let ben;

  before(async () => {
    database = await createTestDatabase();
    const options = { databaseUrl: database.url };
    await runner({
      ...options,
      dir: `${ROOT}backend/migrations`,
      direction: 'up',
      count: 3,
      migrationsTable: 'migrations',
      log: () => {},
    });
    await queryDatabase(
      { options },
      await readFile(new URL('rows-0.1.0.sql', import.meta.url), 'utf8'),
    );
    stack = await startStack(options);
    ben = await signIn(stack, 'ben@example.com');
  });

  after(async () => {
    await stack.close();
    await database.drop();
  });

  it('keeps its tasks', async () => {
    const [{ kind, state, note, distanceM }] = (await ben.get('/tasks')).items;
    assert.deepEqual([kind, state, note, distanceM], ['pickup', 'completed', 'By the clock', 3400]);
  });

  it('keeps its coins', async () => {
    assert.equal((await ben.get('/coins')).balance, 36);
  });

  it('keeps its notifications', async () => {
    assert.equal((await ben.get('/notifications')).items[0].kind, 'pickup_requested');
  });

  it('starts with partner viewing and every notification on', async () => {
    const { partnerCanViewCycle, notificationSwitches } = (await ben.get('/me')).user;
    assert.deepEqual(
      new Set([partnerCanViewCycle, ...Object.values(notificationSwitches)]),
      new Set([true]),
    );
  });

  it('does not celebrate its medals again', async () => {
    assert.equal((await ben.get('/medals')).items[0].isCelebrated, true);
  });
});
