import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { dropDatabase, ensureDatabase } from '../../dev/server/database.js';

export async function createTestDatabase() {
  const name = `kissmile_test_${randomBytes(6).toString('hex')}`;
  return { url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}

/** Returns every row of every table, the job queue's included, as "table: JSON" lines. */
async function dumpDatabase(stack) {
  const tables = await queryDatabase(
    stack,
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const selects = tables.map(
    ({ name }) => `SELECT '${name}: ' || to_json(stored)::text AS line FROM ${name} AS stored`,
  );
  const rows = await queryDatabase(stack, selects.join(' UNION ALL '));
  return rows.map(({ line }) => line).sort();
}

/** Returns the lines of `dumpDatabase` that contain any of `texts`. */
export async function searchDatabase(stack, texts) {
  const lines = await dumpDatabase(stack);
  return lines.filter((line) => texts.some((text) => line.includes(text)));
}

/** Searches for the ids of `rows`. A coin entry may keep the id of the task that earned it. */
export async function findRowReferences(stack, rows) {
  const lines = await searchDatabase(
    stack,
    rows.map(({ id }) => id),
  );
  return lines.filter((line) => !line.startsWith('public.coin_entries:'));
}

export async function queryDatabase(stack, text, values) {
  const client = new pg.Client(stack.options.databaseUrl);
  await client.connect();
  const { rows } = await client.query(text, values).finally(() => client.end());
  return rows;
}

/** Ends every other client connection to the stack's database, as a PostgreSQL restart does. */
export const terminateConnections = (stack) =>
  queryDatabase(
    stack,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
  );
