import { randomUUID } from 'node:crypto';
import { SECOND_MS, toInstant } from '@kissmile/core';
import pLimit from 'p-limit';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { repositoriesOver, TABLE_KEYS } from './repositories.js';
import { openTable } from './table.js';

const POLL_MS = 100;

/** Stands in for the PostgreSQL store under the real routes and services. It keeps nothing. */
export function createMemoryStore() {
  const contents = Object.keys(TABLE_KEYS).map((name) => [name, new Map()]);
  const oneAtATime = pLimit(1);
  const listeners = [];
  const broadcast = (event) => listeners.forEach(({ onEvent }) => onEvent(event));
  let poller;

  function open({ onChange, publish }) {
    const tables = Object.fromEntries(
      contents.map(([name, rows]) => [name, openTable(rows, TABLE_KEYS[name], onChange)]),
    );
    const add = (name, payload, { runAt, key = randomUUID(), maxAttempts = 25 }) =>
      tables.jobs.put({ name, payload, runAt, key, maxAttempts, attempts: 0 });
    const remove = (keys) => tables.jobs.remove(({ key }) => keys.includes(key));
    const db = { ...repositoriesOver(tables), jobs: { add, remove }, live: { publish } };
    return { tables, db };
  }

  const { tables, db } = open({ onChange: () => {}, publish: broadcast });

  async function runDueJobs(handlers, log) {
    for (const job of await tables.jobs.all(({ runAt }) => runAt <= toInstant(Date.now()))) {
      await tables.jobs.remove({ key: job.key });
      handlers[job.name](job.payload).catch((err) => {
        log.warn({ err }, `Job ${job.name} failed`);
        const attempts = job.attempts + 1;
        const runAt = toInstant(Date.now() + Math.exp(attempts) * SECOND_MS);
        if (attempts < job.maxAttempts) tables.jobs.put({ ...job, attempts, runAt });
      });
    }
  }

  return {
    ...db,

    transaction: (work) =>
      oneAtATime(async () => {
        const undoSteps = [];
        const events = [];
        try {
          const result = await work(
            open({
              onChange: (undo) => undoSteps.push(undo),
              publish: (event) => events.push(event),
            }).db,
          );
          events.forEach(broadcast);
          return result;
        } catch (error) {
          undoSteps.reverse().forEach((undo) => undo());
          throw error;
        }
      }),

    ping: async () => {},
    listen: async (handlers) => void listeners.push(handlers),
    work: async (handlers, log) =>
      void (poller = setInterval(() => runDueJobs(handlers, log), POLL_MS)),
    createLimiter: (options) => new RateLimiterMemory(options),
    close: async () => clearInterval(poller),

    /** Returns a function that puts every table back as it is now. */
    checkpoint() {
      const copies = contents.map(([, rows]) => [rows, new Map(rows)]);
      return () =>
        copies.forEach(([rows, copy]) => {
          rows.clear();
          copy.forEach((row, key) => rows.set(key, row));
        });
    },
  };
}
