import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

const CHANNEL = 'kissmile_live';
const RECONNECT_PAUSE_MS = 500;

/** NOTIFY inside a transaction reaches every server process at commit, and in commit order. */
export const createLivePublisher = (sql) => ({
  publish: (event) => sql.execute`SELECT pg_notify(${CHANNEL}, ${JSON.stringify(event)})`,
});

/** Resolves once listening. `onGap` says that events may have been missed while reconnecting. */
export async function listen(pool, { onEvent, onGap }, signal) {
  async function connect() {
    const client = await pool.connect();
    const ended = once(client, 'end', { signal })
      .catch(() => {})
      .then(() => client.release(true));
    client.on('notification', ({ payload }) => onEvent(JSON.parse(payload)));
    await client.query(`LISTEN ${CHANNEL}`);
    ended.then(reconnect);
  }

  async function reconnect() {
    while (!signal.aborted) {
      try {
        await connect();
        return onGap();
      } catch {
        await sleep(RECONNECT_PAUSE_MS);
      }
    }
  }

  await connect();
}
