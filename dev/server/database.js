import { userInfo } from 'node:os';
import { SetupError } from '@kissmile/backend/src/setup-error.js';
import pg from 'pg';

// Linux packages trust the login user on their socket; elsewhere, on localhost.
const LOCAL_HOST = process.platform === 'linux' ? '/var/run/postgresql' : 'localhost';

/** The address of a database on the server in DATABASE_URL, or else on the local one. */
function databaseUrl(name) {
  const { DATABASE_URL, PGHOST = LOCAL_HOST, PGUSER = userInfo().username } = process.env;
  const url = new URL(
    DATABASE_URL || `postgres://${encodeURIComponent(PGUSER)}@${encodeURIComponent(PGHOST)}`,
  );
  url.pathname = name;
  return url.href;
}

async function administer(work) {
  const client = new pg.Client(databaseUrl('postgres'));
  try {
    await client.connect();
    await work(client);
  } catch (error) {
    throw new SetupError(
      `PostgreSQL is not ready (${error.message || error.code}): start it with a user that may create databases, or set DATABASE_URL.`,
    );
  } finally {
    await client.end();
  }
}

export async function ensureDatabase(name) {
  await administer(async (client) => {
    const { rowCount } = await client.query('SELECT 1 FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0)
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
      );
  });
  return databaseUrl(name);
}

export const dropDatabase = (name) =>
  administer((client) => client.query(`DROP DATABASE ${pg.escapeIdentifier(name)} WITH (FORCE)`));

export const devDatabaseUrl = async () =>
  process.env.DATABASE_URL || ensureDatabase('kissmile_dev');
