import assert from 'node:assert/strict';
import { queryDatabase } from './database.js';
import { eventually as waitUntil } from './eventually.js';
import { clock } from './stack.js';

/** Sets the clock to `instant`, and resolves once every job that is due by then has finished. */
export async function runJobsDueAt(stack, instant) {
  clock.set(instant);
  const dueJobsQuery = 'SELECT task_identifier FROM graphile_worker.jobs WHERE run_at <= $1';
  await waitUntil(async () =>
    assert.deepEqual(await queryDatabase(stack, dueJobsQuery, [instant]), []),
  );
}
