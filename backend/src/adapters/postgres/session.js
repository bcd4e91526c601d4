import { setTimeout as sleep } from 'node:timers/promises';

// A connection that a firewall or a failover has dropped reports nothing until it is used.
const HEARTBEAT_INTERVAL_MS = 2000;
const HEARTBEAT_TIMEOUT_MS = 5000;
// Lets PostgreSQL end the session, and release its locks, once the heartbeats stop arriving.
const IDLE_TIMEOUT_QUERY = "SET idle_session_timeout = '15s'";
const RECONNECT_DELAY_MS = 500;

/** Resolves when a heartbeat on `client` fails or `signal` aborts. */
async function runHeartbeat(client, signal) {
  try {
    while (true) {
      await sleep(HEARTBEAT_INTERVAL_MS, undefined, { signal });
      await client.query({ text: 'SELECT 1', query_timeout: HEARTBEAT_TIMEOUT_MS });
    }
  } catch {
    // Either way, the caller ends the session.
  }
}

async function openSession(pool, start, stopSignal) {
  const client = await pool.connect();
  const controller = new AbortController();
  const endSession = () => controller.abort();
  client.on('error', endSession);
  try {
    await client.query(IDLE_TIMEOUT_QUERY);
    const cleanUp = await start(client, endSession);
    const ended = runHeartbeat(client, AbortSignal.any([controller.signal, stopSignal]))
      .then(cleanUp)
      .finally(() => client.release(true));
    return { ended };
  } catch (error) {
    client.release(true);
    throw error;
  }
}

/**
 * Holds one connection of `pool` until `stopSignal` aborts, and replaces it whenever it is lost.
 * `start(client, endSession)` sets up each connection, and may return an async clean-up function.
 * Resolves after the first set-up to `{ stopped }`, a promise for the last clean-up.
 */
export async function maintainSession(pool, start, stopSignal) {
  let session = await openSession(pool, start, stopSignal);

  async function reconnectUntilStopped() {
    await session.ended;
    while (!stopSignal.aborted) {
      session = await openSession(pool, start, stopSignal).catch(() => null);
      await Promise.all([session?.ended, sleep(RECONNECT_DELAY_MS)]);
    }
  }

  return { stopped: reconnectUntilStopped() };
}
