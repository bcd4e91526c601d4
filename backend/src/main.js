import { config as loadEnvFile } from 'dotenv';
import { createPostgresStore } from './adapters/postgres/store.js';
import { createSenders } from './adapters/senders.js';
import { buildApp } from './app.js';
import { readSettings } from './settings.js';
import { exitOnSetupError, SetupError } from './setup-error.js';
import { installShutdownHandlers } from './shutdown.js';

async function main() {
  loadEnvFile({ quiet: true });
  const settings = readSettings(process.env);
  const store = await createPostgresStore(settings.DATABASE_URL);
  const app = buildApp({ settings, store, ...createSenders(settings) });
  await app.ready();
  await app.listen({ host: settings.HOST, port: settings.PORT }).catch((cause) => {
    throw new SetupError(
      `Cannot listen on ${settings.HOST}:${settings.PORT} (${cause.code}): set HOST and PORT to a free address.`,
    );
  });
  installShutdownHandlers(app);
}

await main().catch(exitOnSetupError);
