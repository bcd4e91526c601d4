import { execaNode } from 'execa';
import { ROOT } from '../../../dev/server/expo.js';
import { createTestDatabase } from '../../support/database.js';
import { EXPORTED_PREVIEW } from './export-preview.js';

/** The preview and the real server, in a process and on a database of their own. */
export async function startPreview() {
  const database = await createTestDatabase();
  const server = execaNode(
    `${ROOT}dev/start-preview.js`,
    ['--exported', EXPORTED_PREVIEW, '--port', '0'],
    {
      env: { DATABASE_URL: database.url },
      stderr: 'inherit',
    },
  );

  async function stop() {
    server.kill();
    await server;
    await database.drop();
  }

  // Leaving a for-await loop early would wait for the process to end.
  const lines = server.iterable();
  let url;
  while (!url) url = /^Open (\S+)/.exec((await lines.next()).value)?.[1];
  return { url, databaseUrl: database.url, stop };
}
