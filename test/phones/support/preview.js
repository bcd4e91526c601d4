import { execaNode } from 'execa';
import { ROOT } from '../../../dev/server/expo.js';
import { EXPORTED_PREVIEW } from './export-preview.js';

/** Starts the exported preview and the real server in a process of their own. */
export async function startPreview(databaseUrl) {
  const server = execaNode(
    `${ROOT}dev/start-preview.js`,
    ['--exported', EXPORTED_PREVIEW, '--port', '0'],
    {
      env: { DATABASE_URL: databaseUrl },
      stderr: 'inherit',
    },
  );

  async function stop() {
    server.kill();
    await server;
  }

  // Leaving a for-await loop early would wait for the process to end.
  const lines = server.iterable();
  let url;
  while (!url) url = /^Open (\S+)/.exec((await lines.next()).value)?.[1];
  return { url, stop };
}
