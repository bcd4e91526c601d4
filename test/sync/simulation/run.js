// Usage: node test/sync/simulation/run.js <seed> <histories>
import { mock } from 'node:test';
import fc from 'fast-check';
import { startStack } from '../../../dev/server/stack.js';
import { headlessPhone } from '../../support/headless-phone.js';
import { clock, newCouple, NOON } from '../../support/stack.js';
import { assertInStepWithServer } from './checks.js';
import { anyHistory, MOVES } from './moves.js';
import { createPlayer } from './player.js';

const OPENING = [
  { who: 'ana', move: 'carryOn', dice: 0 },
  { who: 'ben', move: 'refresh' },
];
const ENDING = [
  // Two waits outlast a hanging call and the probe after it.
  { who: 'ana', move: 'wait' },
  { who: 'ana', move: 'wait' },
  ...['retry', 'refresh'].flatMap((move) => ['ana', 'ben'].map((who) => ({ who, move }))),
];

async function signedIn(person) {
  const phone = headlessPhone(stack);
  await phone.launch();
  await phone.signIn(person);
  await phone.account().close();
  return { person, signedInDisk: phone.disk };
}

async function play(history) {
  restoreServer();
  clock.set(NOON);
  mock.timers.reset();
  mock.timers.enable({ apis: ['setTimeout'] });
  const [ana, ben] = accounts.map((account) => createPlayer(stack, account));
  const settle = () => Promise.all([ana.settle(), ben.settle()]);
  async function make(moves) {
    await settle();
    for (const { who, move, dice } of moves) {
      // Not awaited: a move that a crash cuts short never ends.
      MOVES[move].make({ ana, ben }[who], dice);
      await settle();
    }
  }

  await make([...OPENING, ...history]);
  ana.endMishaps();
  ben.endMishaps();
  await make(ENDING);

  const tasks = await assertInStepWithServer(ana, ben);
  reached.histories += 1;
  reached.ridesWithRoutes += tasks.filter(({ coins, distanceM }) => coins && distanceM).length;
  reached.refusals += ana.phone.refusals().length + ben.phone.refusals().length;
}

clock.set(NOON);
const stack = await startStack({ env: { PUSH_RELAY_URL: '' } });
const couple = await newCouple(stack);
const accounts = [await signedIn(couple.ana), await signedIn(couple.ben)];
const restoreServer = stack.store.checkpoint();
const reached = { histories: 0, ridesWithRoutes: 0, refusals: 0 };
const [seed, numRuns] = process.argv.slice(2).map(Number);

await fc.assert(fc.asyncProperty(anyHistory, play), { seed, numRuns });
process.stdout.write(`${JSON.stringify(reached)}\n`, () => process.exit());
