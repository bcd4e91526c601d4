import { networkInterfaces } from 'node:os';
import { exitOnSetupError, SetupError } from '@kissmile/backend/src/setup-error.js';
import closeWithGrace from 'close-with-grace';
import { devDatabaseUrl } from './server/database.js';
import { runExpo } from './server/expo.js';
import { startStack } from './server/stack.js';

function hostForPhones() {
  const addresses = Object.values(networkInterfaces()).flat();
  const host =
    process.env.HOST ||
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!host)
    throw new SetupError(
      'Join the network that the phone is on, or set HOST to an address that it can reach.',
    );
  return host;
}

async function main() {
  const stack = await startStack({
    databaseUrl: await devDatabaseUrl(),
    env: {
      HOST: hostForPhones(),
      PORT: process.env.PORT,
      PUSH_RELAY_URL: process.env.PUSH_RELAY_URL,
    },
  });
  stack.catchers.events.on('message', ({ to, text }) =>
    console.log(`\nTo ${to}: ${text.split('\n')[0]}`),
  );
  console.log(`The server is at ${stack.url}. Sign-in codes appear here.`);

  const metro = runExpo('mobile-app', ['start', '--dev-client', ...process.argv.slice(2)], {
    env: { KISSMILE_API_URL: stack.url },
    stdio: 'inherit',
    reject: false,
  });
  const shutdown = closeWithGrace(async () => {
    metro.kill();
    await Promise.all([metro, stack.close()]);
  });
  await metro;
  shutdown.close();
}

await main().catch(exitOnSetupError);
