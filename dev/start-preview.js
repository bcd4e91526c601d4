import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { exitOnSetupError } from '@kissmile/backend/src/setup-error.js';
import closeWithGrace from 'close-with-grace';
import Fastify from 'fastify';
import getPort from 'get-port';
import { devDatabaseUrl } from './server/database.js';
import { deskRoutes } from './server/desk-routes.js';
import { previewFromExport, previewFromMetro } from './server/preview-source.js';
import { startStack } from './server/stack.js';
import { createMovableClock } from './shift-date.js';

const HOST = '127.0.0.1';

const { values: options } = parseArgs({
  options: {
    memory: { type: 'boolean' },
    'no-relay': { type: 'boolean' },
    exported: { type: 'string' },
    port: { type: 'string', default: '4700' },
  },
});

async function main() {
  console.log('Starting Kissmile. The first start takes a minute.');
  const port = await getPort({ host: HOST, port: Number(options.port) });
  const address = `http://${HOST}:${port}`;
  const stack = await startStack({
    databaseUrl: options.memory ? undefined : await devDatabaseUrl(),
    env: {
      CORS_ORIGIN: address,
      CODES_PER_IP_HOUR: '10000',
      ...(options['no-relay'] && { PUSH_RELAY_URL: '' }),
    },
  });

  const desk = Fastify({ forceCloseConnections: true, pluginTimeout: 0 });
  closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    await Promise.all([desk.close(), stack.close()]);
  });
  // The API answers one origin, so "localhost" and any other name lead to it.
  desk.addHook('onRequest', async ({ host, url }, reply) => {
    if (host !== `${HOST}:${port}`) return reply.redirect(address + url);
  });
  desk.register(deskRoutes, { stack, clock: createMovableClock() });
  if (options.exported) desk.register(previewFromExport, { folder: resolve(options.exported) });
  else desk.register(previewFromMetro);
  await desk.listen({ host: HOST, port });
  console.log(`Open ${address}`);
}

await main().catch(exitOnSetupError);
