import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { queryDatabase } from './database.js';
import { eventually as waitUntil } from './eventually.js';
import { phoneOf } from './headless-phone.js';
import { newCouple } from './stack.js';

const WRITER_COUNT = 4;
const WRITES_PER_PHASE = 40;
const REQUEST_TIMEOUT_MS = 3000;

/**
 * Sends cards from concurrent loops, and repeats each until it is acknowledged. The cards have no
 * id, so only the Idempotency-Key prevents a duplicate.
 */
function startCardWriters(sender) {
  const acknowledgedIds = [];
  let isRunning = true;

  async function sendCard(key) {
    const card = { kind: 'thanks', body: key };
    const response = await Promise.race([
      sender.send('POST', '/cards', card, { 'idempotency-key': key }),
      sleep(REQUEST_TIMEOUT_MS, { status: 503 }),
    ]);
    assert.notEqual(response.status, 503);
    return response;
  }

  async function runWriter(writerIndex) {
    for (let cardIndex = 0; isRunning; cardIndex++) {
      const { status, body } = await waitUntil(() => sendCard(`${writerIndex}/${cardIndex}`));
      assert.equal(status, 201);
      acknowledgedIds.push(body.id);
      await sleep(10);
    }
  }

  const writers = Array.from({ length: WRITER_COUNT }, (_, index) => runWriter(index));
  return {
    waitForProgress() {
      const expectedCount = acknowledgedIds.length + WRITES_PER_PHASE;
      return waitUntil(() => assert.ok(acknowledgedIds.length >= expectedCount));
    },
    async stop() {
      isRunning = false;
      await Promise.all(writers);
      return acknowledgedIds.sort();
    },
  };
}

async function listIds(server, query) {
  return (await queryDatabase(server, query)).map(({ id }) => id).sort();
}

const listNotes = (tasks) => tasks.map(({ note }) => note).sort();

/**
 * Runs `injectFault` while one couple sends cards and another asks for rides on their phones.
 * Asserts that each write is stored exactly once, and that the partner's phone catches up unaided.
 */
export async function assertWritesSurvive(t, server, injectFault) {
  const { ana, ben } = await newCouple(server);
  const requesterPhone = await phoneOf(t, server, ana);
  const helperPhone = await phoneOf(t, server, ben);
  const writers = startCardWriters((await newCouple(server)).ana);

  await writers.waitForProgress();
  await requesterPhone.ask('before');
  await Promise.all([injectFault(), requesterPhone.ask('during')]);
  await writers.waitForProgress();
  await requesterPhone.ask('after');
  const cardIds = await writers.stop();
  await requesterPhone.allSent();

  const notificationQuery = "SELECT ref_id AS id FROM notifications WHERE kind = 'card_thanks'";
  assert.deepEqual(await listIds(server, 'SELECT id FROM cards'), cardIds);
  assert.deepEqual(await listIds(server, notificationQuery), cardIds);
  await waitUntil(() =>
    assert.deepEqual(listNotes(helperPhone.tasks()), ['after', 'before', 'during']),
  );
}
