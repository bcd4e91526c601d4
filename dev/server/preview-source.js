import proxy from '@fastify/http-proxy';
import serveStatic from '@fastify/static';
import getPort from 'get-port';
import pRetry from 'p-retry';
import { runExpo } from './expo.js';

/** Serves the app at /phone from Metro, which reloads it as its source changes. */
export async function previewFromMetro(desk) {
  const port = await getPort();
  const upstream = `http://localhost:${port}`;
  const metro = runExpo('dev/preview', ['start', '--web', '--localhost', '--port', String(port)], {
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
    stdout: 'ignore',
    stderr: 'inherit',
    reject: false,
  });
  desk.addHook('onClose', async () => {
    metro.kill();
    await metro;
  });

  // Building the bundle now means that the printed address works when it is opened.
  const page = await pRetry(async () => (await fetch(upstream)).text(), {
    retries: 240,
    factor: 1,
    minTimeout: 250,
  });
  await (await fetch(upstream + /<script src="([^"]+)"/.exec(page)[1])).arrayBuffer();
  await desk.register(proxy, { upstream, websocket: true, routes: ['/*'] });
}

/** Serves the app at /phone from a folder made by `expo export`. */
export async function previewFromExport(desk, { folder }) {
  await desk.register(serveStatic, { root: folder, index: false });
  desk.get('/phone', (request, reply) => reply.sendFile('index.html'));
}
