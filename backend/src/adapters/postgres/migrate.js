import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { SetupError } from '../../setup-error.js';

const MIGRATIONS = fileURLToPath(new URL('../../../migrations', import.meta.url));
const NO_PRIVILEGE = '42501';

export async function migrate(pool) {
  let dbClient;
  try {
    dbClient = await pool.connect();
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
    dbClient.release();
  }
}
