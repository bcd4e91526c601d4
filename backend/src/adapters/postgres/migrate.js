import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { SetupError } from '../../setup-error.js';

const MIGRATIONS = fileURLToPath(new URL('../../../migrations', import.meta.url));
const NO_PRIVILEGE = '42501';

export async function migrate(pool) {
  // Not one of the pool's clients, because a migration may outlast their query timeout.
  const { connectionString, connectionTimeoutMillis } = pool.options;
  const dbClient = new pg.Client({ connectionString, connectionTimeoutMillis });
  try {
    await dbClient.connect();
  } catch (error) {
    throw new SetupError(
      `Cannot reach the database (${error.message || error.code}): start PostgreSQL and check DATABASE_URL.`,
    );
  }
  try {
    await runner({
      dbClient,
      dir: MIGRATIONS,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
  } catch (error) {
    if (!error.message.includes('permission denied') && error.code !== NO_PRIVILEGE) throw error;
    throw new SetupError(
      'Cannot create tables: make the user in DATABASE_URL the owner of the database.',
    );
  } finally {
    await dbClient.end();
  }
}
