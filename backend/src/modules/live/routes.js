import { once } from 'node:events';
import { LIVE_SIGNED_OUT, MINUTE_MS, SECOND_MS } from '@kissmile/core';
import { Refusal } from '../../support/refusal.js';
import { findCaller } from '../auth/index.js';
import { createHub } from './hub.js';

const TOKEN_DEADLINE_MS = 10 * SECOND_MS;
const POLICY_VIOLATION = 1008;

export async function liveRoutes(app, { store }) {
  const hub = createHub();
  await store.listen(hub);

  async function admit(socket) {
    const [greeting] = await once(socket, 'message', {
      signal: AbortSignal.timeout(TOKEN_DEADLINE_MS),
    });
    const token = String(JSON.parse(greeting).token);
    const caller = await findCaller(store, token);
    if (!caller) return socket.close(LIVE_SIGNED_OUT);
    if (socket.readyState !== socket.OPEN) return;

    hub.join(caller, socket);
    dropWhenSilent(socket);
    // Phones cannot see protocol-level pings, so theirs are ordinary messages.
    socket.on('message', () => socket.send(JSON.stringify({ type: 'pong' })));
    socket.send(JSON.stringify({ type: 'ready' }));
    // A sign-out between the look-up and the join found no socket to close.
    if (!(await findCaller(store, token))) socket.close(LIVE_SIGNED_OUT);
  }

  app.get('/live', {
    config: { access: 'public' },
    schema: {
      summary: 'A WebSocket that says what changed',
      description:
        'Send `{ token }` first. The server answers `{ type: "ready" }`, then sends `{ type: "changed", resources }` and `{ type: "notification", notification }`. Any further message gets `{ type: "pong" }`. Close code 4401 means signed out, and 4410 that the account was deleted. After any other code, changes may have been missed: reconnect and refetch.',
    },
    handler() {
      throw new Refusal(400, 'websocket_only');
    },
    wsHandler: (socket) => admit(socket).catch(() => socket.close(POLICY_VIOLATION)),
  });
}

function dropWhenSilent(socket) {
  let hasAnswered = true;
  const timer = setInterval(() => {
    if (!hasAnswered) return socket.terminate();
    hasAnswered = false;
    socket.ping();
  }, MINUTE_MS);
  socket.on('pong', () => (hasAnswered = true));
  socket.once('close', () => clearInterval(timer));
}
