import { mock } from 'node:test';
import { getStepRefusal, TASK_ACTIONS } from '@kissmile/core';
import fc from 'fast-check';
import { latAfter } from '../../support/rides.js';
import { clock, NOON } from '../../support/stack.js';

const ONWARD = ['accept', 'start', 'arrive', 'complete'];

function tapOneOf(actions, { phone }, dice) {
  const offered = phone
    .tasks()
    .sort((a, b) => a.note.localeCompare(b.note))
    .flatMap((task) => actions.map((action) => [task, action]))
    .filter(([task, action]) => !getStepRefusal(task, action, phone.me().user.id));
  if (offered.length === 0) return phone.ask(`Request ${dice}`);
  const [task, action] = offered[dice % offered.length];
  return phone.step(task, action, action === 'edit' ? { note: `Edit ${dice}` } : {});
}

function drive({ phone }, dice) {
  const times = Array.from(
    { length: 1 + (dice % 4) },
    (_, index) => Date.now() + (index + 1) * 20_000,
  );
  const fixAt = (t) => ({ t, lat: latAfter((t - Date.parse(NOON)) / 50), lng: 10, accuracyM: 10 });
  return phone.drive(times.map(fixAt));
}

function carryOn(player, dice) {
  const keepsDriving = player.phone.state.isRecording && dice % 3 > 0;
  return keepsDriving ? drive(player, dice) : tapOneOf(ONWARD, player, dice);
}

function toggleAirplaneMode({ phone }) {
  phone.set({ network: phone.state.network === 'online' ? 'airplane' : 'online' });
}

function wait() {
  clock.advance(10_000);
  mock.timers.tick(10_000);
}

const mishap =
  (name, most) =>
  ({ mishaps }, dice) =>
    (mishaps[name] = 1 + (dice % most));

export const MOVES = {
  carryOn: { weight: 16, make: carryOn },
  tapAnything: { weight: 4, make: (player, dice) => tapOneOf(TASK_ACTIONS, player, dice) },
  refresh: { weight: 2, make: ({ phone }) => phone.account().sync() },
  retry: { weight: 1, make: ({ phone }) => phone.account().outbox.retryNow() },
  wait: { weight: 2, make: wait },
  toggleAirplaneMode: { weight: 3, make: toggleAirplaneMode },
  hang: { weight: 1, make: ({ phone }) => phone.set({ network: 'hanging' }) },
  loseReplies: { weight: 3, make: mishap('lostReplies', 4) },
  loseCalls: { weight: 1, make: mishap('lostCalls', 4) },
  crashSoon: { weight: 2, make: mishap('writesUntilCrash', 8) },
  restart: { weight: 1, make: (player) => player.restart() },
};

const anyMove = fc.record({
  move: fc.oneof(
    ...Object.entries(MOVES).map(([name, { weight }]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  who: fc.constantFrom('ana', 'ben', 'ben'),
  dice: fc.nat(999),
});

export const anyHistory = fc.array(anyMove, { minLength: 1, maxLength: 30, size: 'max' });
