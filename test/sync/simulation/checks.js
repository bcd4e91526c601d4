import assert from 'node:assert/strict';
import { isOpen } from '@kissmile/core';

const NEWS_OF_ACTION = {
  edit: 'pickup_edited',
  accept: 'pickup_accepted',
  start: 'pickup_started',
  arrive: 'pickup_arrived',
  complete: 'pickup_completed',
  decline: 'pickup_declined',
  cancel: 'pickup_cancelled',
};

const isAboutWrite = ({ kind }) => !['pickup_almost_there', 'pickup_due'].includes(kind);
const byId = (rows) => rows.toSorted((a, b) => a.id.localeCompare(b.id));
const listOf = async (person, path) => (await person.get(`${path}?limit=200`)).items;

/** The partner hears of each write that took effect, so their news counts those effects. */
async function assertEachWriteLandedOnce(player, partner) {
  const expected = player
    .writes()
    .filter(({ kind, refusal }) => kind === 'task.request' || (kind === 'task.step' && !refusal))
    .filter(({ request }) => request.data.action !== 'record')
    .map(
      ({ rowId, request }) =>
        `${rowId} ${NEWS_OF_ACTION[request.data.action] ?? 'pickup_requested'}`,
    );
  const notifications = await listOf(partner.person, '/notifications');
  const news = notifications.filter(isAboutWrite);
  assert.deepEqual(news.map(({ taskId, kind }) => `${taskId} ${kind}`).sort(), expected.sort());

  // One shown at the instant of a crash comes again, and a real tray replaces it by its id.
  const shown = partner.phone.state.tray
    .filter(({ data }) => isAboutWrite(data))
    .map(({ data }) => data.id);
  assert.ok(shown.length <= news.length + partner.crashCount());
  const isBacklog = notifications.length > 10;
  if (!isBacklog) assert.deepEqual([...new Set(shown)].sort(), news.map(({ id }) => id).sort());
}

async function assertRideAlertsSentOnce({ person }) {
  const alertKeys = (await listOf(person, '/notifications'))
    .filter((notification) => !isAboutWrite(notification))
    .map(({ taskId, kind }) => `${taskId} ${kind}`);
  assert.deepEqual(alertKeys, [...new Set(alertKeys)]);
}

async function assertRidesPaidInFull({ person, writes }, tasks) {
  const driven = tasks.filter(
    ({ state, helperId }) => state === 'completed' && helperId === person.id,
  );
  const paid = (await listOf(person, '/coins')).filter(({ reason }) => reason === 'pickup');
  assert.deepEqual(
    paid.map(({ refId, amount }) => [refId, amount]).sort(),
    driven.map(({ id, coins }) => [id, coins]).sort(),
  );
  for (const { id } of driven) {
    const recorded = writes()
      .filter(({ kind, rowId, refusal }) => kind === 'route.points' && rowId === id && !refusal)
      .flatMap(({ request }) => request.data.points);
    const bySeq = new Map(recorded.map((point) => [point.seq, point]));
    assert.deepEqual(await listOf(person, `/routes/${id}/points`), [...bySeq.values()]);
  }
}

async function assertShowsServerState({ person, phone }, tasks) {
  assert.deepEqual(phone.outbox().waiting, []);
  assert.deepEqual(byId(phone.tasks()), byId(tasks.filter(isOpen)));
  assert.deepEqual(byId([...phone.tasks(), ...(await phone.history())]), byId(tasks));
  assert.deepEqual(phone.me(), await person.get('/me'));
  if (phone.state.isRecording)
    assert.ok(
      tasks.some(({ state, helperId }) => state === 'in_progress' && helperId === person.id),
    );
}

/** Returns the couple's tasks. */
export async function assertInStepWithServer(...players) {
  const tasks = await listOf(players[0].person, '/tasks');
  for (const [player, partner] of [players, players.toReversed()]) {
    await assertShowsServerState(player, tasks);
    await assertEachWriteLandedOnce(player, partner);
    await assertRideAlertsSentOnce(player);
    await assertRidesPaidInFull(player, tasks);
  }
  return tasks;
}
