import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, describe, it } from 'node:test';
import { runner } from 'node-pg-migrate';
import { signIn } from '../../dev/server/api-user.js';
import { ROOT } from '../../dev/server/expo.js';
import { startStack } from '../../dev/server/stack.js';
import { createTestDatabase, queryDatabase } from '../support/database.js';

const LAST_MIGRATION_BY_RELEASE = { '0.1.0': 3, '0.2.0': 5, '0.3.0': 7 };

describe('a database with rows of every release, after migration', () => {
  let database;
  let stack;
  let ben;

  before(async () => {
    database = await createTestDatabase();
    const options = { databaseUrl: database.url };
    let appliedCount = 0;
    for (const [release, lastMigration] of Object.entries(LAST_MIGRATION_BY_RELEASE)) {
      await runner({
        ...options,
        dir: `${ROOT}backend/migrations`,
        direction: 'up',
        count: lastMigration - appliedCount,
        migrationsTable: 'migrations',
        log: () => {},
      });
      appliedCount = lastMigration;
      await queryDatabase(
        { options },
        await readFile(new URL(`rows-${release}.sql`, import.meta.url), 'utf8'),
      );
    }
    stack = { ...(await startStack(options)), options };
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
    assert.equal((await ben.get('/coins')).balance, 16 + 20 - 10);
  });

  it('keeps its period log', async () => {
    const { partner } = await ben.get('/me');
    assert.equal((await ben.get(`/cycle-days?ownerId=${partner.id}`)).items[0].note, 'Tired');
  });

  it('keeps its coupons', async () => {
    assert.equal((await ben.get('/coupons')).items[0].title, 'Breakfast');
  });

  it('keeps its redemptions', async () => {
    assert.equal((await ben.get('/redemptions')).items[0].state, 'owed');
  });

  it('keeps its saved places', async () => {
    assert.equal((await ben.get('/places')).items[0].label, 'Office');
  });

  it('keeps its notifications', async () => {
    assert.equal((await ben.get('/notifications')).items[0].kind, 'pickup_requested');
  });

  it('keeps its wish items', async () => {
    assert.equal((await ben.get('/wish-items')).items[0].text, 'Tea');
  });

  it('keeps its cards', async () => {
    assert.equal((await ben.get('/cards')).items[0].body, 'Thank you');
  });

  it('keeps its events', async () => {
    const [{ title, skippedDates }] = (await ben.get('/events')).items;
    assert.deepEqual([title, skippedDates], ['Dinner', ['2027-01-16']]);
  });

  it('starts with partner viewing and every notification on', async () => {
    const { partnerCanViewCycle, notificationSwitches } = (await ben.get('/me')).user;
    assert.deepEqual(
      new Set([partnerCanViewCycle, ...Object.values(notificationSwitches)]),
      new Set([true]),
    );
  });

  it("keeps only a former couple's dates in a stored response", async () => {
    const query = "SELECT answer FROM receipts WHERE key = 'after-unpairing'";
    const [{ answer }] = await queryDatabase(stack, query);
    assert.deepEqual(answer, {
      couple: null,
      formerCouples: [
        { endedAt: '2027-01-01T12:00:00.000Z', exportableUntil: '2027-01-31T12:00:00.000Z' },
      ],
    });
  });

  it('does not celebrate its medals again', async () => {
    assert.equal((await ben.get('/medals')).items[0].isCelebrated, true);
  });
});
