import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createProxyCouple, logFlow } from '../support/cycles.js';
import { queryDatabase } from '../support/database.js';
import { addMarkedRows } from '../support/marked-rows.js';
import { completedRide } from '../support/rides.js';
import { clock, newCouple, newPerson, stackForSuite } from '../support/stack.js';

describe('the export', () => {
  const stack = stackForSuite();

  /** Inserts `copyCount` copies of a row. They share its timestamps, the worst case for a cursor. */
  const copyRow = (table, { id }, copyCount) =>
    queryDatabase(
      stack,
      `INSERT INTO ${table}
       SELECT copy.* FROM ${table} AS original, generate_series(1, $2) AS copy_index,
         jsonb_populate_record(original, jsonb_build_object('id', md5(original.id::text || copy_index))) AS copy
       WHERE original.id = $1`,
      [id, copyCount],
    );

  const countIds = (rows) => new Set(rows.map(({ id }) => id)).size;

  it('holds a row of every kind', async () => {
    const { ana, ben } = await newCouple(stack);
    const rows = await addMarkedRows(ana, ben, 'marker');
    const archiveText = JSON.stringify(await ana.get('/export'));
    for (const [name, { id }] of Object.entries(rows))
      assert.ok(archiveText.includes(`"id":"${id}"`), name);
  });

  it('holds rows in the form that their own routes give', async () => {
    const { ana, ben } = await newCouple(stack);
    await addMarkedRows(ana, ben, '"quoted"\\marker');
    const archive = await ana.get('/export');
    assert.deepEqual(archive.user, (await ana.get('/me')).user);
    assert.deepEqual(archive.tasks, (await ana.get('/tasks')).items);
    assert.deepEqual(archive.wishItems, (await ana.get('/wish-items')).items);
    assert.deepEqual(archive.events, (await ana.get('/events')).items);
  });

  it("holds each ride's points", async () => {
    const couple = await newCouple(stack);
    const { id: taskId } = await completedRide(couple, { metres: 900 });
    const { items } = await couple.ana.get(`/routes/${taskId}/points`);
    const expectedPoints = items.map((point) => ({ ...point, taskId }));
    assert.deepEqual((await couple.ana.get('/export')).routePoints, expectedPoints);
  });

  it('holds the bytes of each photo', async () => {
    const { ana, ben } = await newCouple(stack);
    const { photo } = await addMarkedRows(ana, ben, 'marker');
    const [{ base64 }] = (await ben.get('/export')).photos;
    assert.deepEqual(Buffer.from(base64, 'base64'), await ben.get(`/photos/${photo.id}`));
  });

  it('holds all of 5,000 finished tasks', async () => {
    const couple = await newCouple(stack);
    await copyRow('tasks', await completedRide(couple), 4999);
    const { tasks } = await couple.ana.get('/export');
    assert.deepEqual([tasks.length, countIds(tasks)], [5000, 5000]);
  });

  it('holds more wish items than one page', async () => {
    const { ana } = await newCouple(stack);
    await copyRow('wish_items', await ana.post('/wish-items', { text: 'Tea' }), 449);
    assert.equal(countIds((await ana.get('/export')).wishItems), 450);
  });

  it("holds the partner's period log while viewing is on", async () => {
    const { ana, ben } = await createProxyCouple(stack);
    await logFlow(ana, ['2027-03-01']);
    assert.equal((await ben.get('/export')).cycleDays[0].ownerId, ana.id);
  });

  it("leaves out the partner's address", async () => {
    const { ana, ben } = await newCouple(stack);
    assert.ok(!JSON.stringify(await ana.get('/export')).includes(ben.email));
  });

  it('leaves out a bottle that is on its way to the caller', async () => {
    const { ana, ben } = await newCouple(stack);
    await ana.post('/cards', { kind: 'bottle', body: 'Guess who' });
    assert.deepEqual((await ben.get('/export')).cards, []);
  });

  it("leaves out a delivered bottle's sender", async () => {
    const { ana, ben } = await newCouple(stack);
    await ana.post('/cards', { kind: 'bottle', body: 'Guess who' });
    clock.set('2027-03-10T18:01:00Z');
    assert.equal((await ben.get('/export')).cards[0].senderId, null);
  });

  it('works for a user who has never paired', async () => {
    const { formatVersion, tasks, isComplete } = await (await newPerson(stack)).get('/export');
    assert.deepEqual([formatVersion, tasks, isComplete], [1, [], true]);
  });
});
