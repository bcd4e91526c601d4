import { randomUUID } from 'node:crypto';
import { after, before, beforeEach } from 'node:test';
import { pairUp, signIn } from '../../dev/server/api-user.js';
import { startStack } from '../../dev/server/stack.js';
import { createMovableClock } from '../../dev/shift-date.js';
import { createTestDatabase } from './database.js';

export const clock = createMovableClock();
export const NOON = '2027-03-10T12:00:00.000Z';

/** A running server for the enclosing suite, on a database of its own. Each test starts at NOON. */
export function stackForSuite({ inMemory = false, env } = {}) {
  const stack = {};
  let database;
  before(async () => {
    clock.set(NOON);
    if (!inMemory) database = await createTestDatabase();
    const options = {
      databaseUrl: database?.url,
      env: { LOG_LEVEL: 'silent', CODES_PER_IP_HOUR: '10000', ...env },
    };
    Object.assign(stack, await startStack(options), { options });
  });
  beforeEach(() => {
    clock.set(NOON);
    stack.faults.set({ kind: null });
  });
  after(async () => {
    await stack.close();
    await database?.drop();
  });
  return stack;
}

export const newEmail = () => `${randomUUID()}@example.com`;

export const newPerson = (stack, nickname = 'Pat') =>
  signIn(stack, newEmail(), { nickname, gender: 'other' });

export async function newCouple(stack) {
  const [ana, ben] = await Promise.all([newPerson(stack, 'Ana'), newPerson(stack, 'Ben')]);
  return { ana, ben, couple: await pairUp(ana, ben) };
}
