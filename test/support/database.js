import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { dropDatabase, ensureDatabase } from '../../dev/server/database.js';

export async function createTestDatabase() {
  const name = `kissmile_test_${randomBytes(6).toString('hex')}`;
  return { url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}

export async function queryDatabase(stack, text, values) {
  const client = new pg.Client(stack.options.databaseUrl);
  await client.connect();
  const { rows } = await client.query(text, values).finally(() => client.end());
  return rows;
}
