import assert from 'node:assert/strict';
import { tmpdir } from 'node:os';
import { execaNode } from 'execa';
import getPort from 'get-port';
import { startCatchers } from '../../dev/server/catchers.js';
import { ROOT } from '../../dev/server/expo.js';
import { createTestDatabase } from './database.js';
import { eventually as waitUntil } from './eventually.js';

/** Runs the production entry point in another directory, so that a developer's .env is not read. */
export const spawnServer = (env) =>
  execaNode(`${ROOT}backend/src/main.js`, {
    env,
    cwd: tmpdir(),
    reject: false,
    forceKillAfterDelay: false,
  });

/** Implements the part of Fastify's `inject` that `apiUser` calls, over HTTP. */
async function injectOverHttp(serverUrl, { method, url, payload, headers }) {
  const response = await fetch(serverUrl + url, {
    method,
    headers: { ...(payload && { 'content-type': 'application/json' }), ...headers },
    body: Buffer.isBuffer(payload) ? payload : JSON.stringify(payload),
  });
  const body = await response.text();
  return {
    statusCode: response.status,
    headers: Object.fromEntries(response.headers),
    body,
    json: () => JSON.parse(body),
  };
}

/**
 * Creates a database and catchers that last until test `t` ends. `startServer` starts a server
 * process on them, and returns an object that the other helpers accept as a stack.
 */
export async function createDeployment(t) {
  const database = await createTestDatabase();
  const catchers = await startCatchers();
  const subprocesses = [];
  t.after(async () => {
    subprocesses.forEach((subprocess) => subprocess.kill('SIGKILL'));
    await Promise.all(subprocesses);
    await Promise.all([catchers.close(), database.drop()]);
  });

  async function startServer(overrides) {
    const env = {
      ...catchers.settings,
      DATABASE_URL: database.url,
      HOST: '127.0.0.1',
      PORT: String(await getPort()),
      LOG_LEVEL: 'warn',
      ...overrides,
    };
    const subprocess = spawnServer(env);
    subprocesses.push(subprocess);
    const url = `http://${env.HOST}:${env.PORT}`;
    await waitUntil(async () => assert.equal((await fetch(`${url}/health`)).status, 200));
    return {
      url,
      catchers,
      options: { databaseUrl: database.url },
      app: { inject: (request) => injectOverHttp(url, request) },
      /** Sends `signal`, and resolves to the exit code. */
      async kill(signal) {
        subprocess.kill(signal);
        return (await subprocess).exitCode;
      },
      restart: () => startServer(env),
    };
  }

  return { databaseUrl: database.url, startServer };
}
