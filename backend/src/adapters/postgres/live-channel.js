import { maintainSession } from './session.js';

const CHANNEL = 'kissmile_live';

/** NOTIFY inside a transaction reaches every server process at commit, and in commit order. */
export const createLivePublisher = (sql) => ({
  publish: (event) => sql.execute`SELECT pg_notify(${CHANNEL}, ${JSON.stringify(event)})`,
});

/** Resolves once listening. `onGap` says that events before that call may have been missed. */
export async function listen(pool, { onEvent, onGap }, signal) {
  async function subscribeClient(client) {
    client.on('notification', ({ payload }) => onEvent(JSON.parse(payload)));
    await client.query(`LISTEN ${CHANNEL}`);
    onGap();
  }

  await maintainSession(pool, subscribeClient, signal);
}
