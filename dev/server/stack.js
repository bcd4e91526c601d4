import { createPostgresStore } from '@kissmile/backend/src/adapters/postgres/store.js';
import { createSenders } from '@kissmile/backend/src/adapters/senders.js';
import { buildApp } from '@kissmile/backend/src/app.js';
import { readSettings } from '@kissmile/backend/src/settings.js';
import { createMemoryStore } from '../memory/store.js';
import { startCatchers } from './catchers.js';
import { addFaults } from './faults.js';

/** Starts the real API with its mail, SMS and pushes caught. Without `databaseUrl`, in memory. */
export async function startStack({ databaseUrl, env = {} }) {
  const store = databaseUrl ? await createPostgresStore(databaseUrl) : createMemoryStore();
  const catchers = await startCatchers();
  const settings = readSettings({
    ...catchers.settings,
    DATABASE_URL: databaseUrl ?? 'postgres://unused',
    LOG_LEVEL: 'warn',
    PORT: '0',
    ...env,
  });
  const app = buildApp({ settings, store, ...createSenders(settings) });
  const faults = addFaults(app);
  const url = await app.listen({ host: settings.HOST, port: settings.PORT });

  async function close() {
    app.server.closeAllConnections();
    await app.close();
    await catchers.close();
  }
  return { app, url, store, catchers, faults, close };
}
