import assert from 'node:assert/strict';
import pg from 'pg';
import { eventually as waitUntil } from './eventually.js';

/** Blocks writes to `table` until `release`, which pauses a request or a job in its transaction. */
export async function lockTable(stack, table) {
  const client = new pg.Client(stack.options.databaseUrl);
  await client.connect();
  await client.query(`BEGIN; LOCK TABLE ${table} IN SHARE MODE`);
  const blockedQuery = `
    SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`;
  return {
    waitForBlockedWrite: () =>
      waitUntil(async () => assert.ok((await client.query(blockedQuery)).rowCount > 0)),
    release: () => client.end(),
  };
}
