import closeWithGrace from 'close-with-grace';

const IDLE_CHECK_INTERVAL_MS = 50;
const DRAIN_TIMEOUT_MS = 5000;
// Covers the drain, and then a job that waits for the push relay.
const EXIT_TIMEOUT_MS = 20_000;

/**
 * `app.close` alone waits for every connection: for a keep-alive one that was busy when it was
 * called, and for a phone that has lost its signal during a download or a closing handshake.
 */
async function drainAndClose(app) {
  const idleTimer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const drainTimer = setTimeout(() => {
    app.server.closeAllConnections();
    app.websocketServer.clients.forEach((socket) => socket.terminate());
  }, DRAIN_TIMEOUT_MS);
  await app.close();
  clearInterval(idleTimer);
  clearTimeout(drainTimer);
}

/** On a termination signal or an uncaught error, finishes the work in flight and exits. */
export function installShutdownHandlers(app) {
  closeWithGrace({ logger: app.log, delay: EXIT_TIMEOUT_MS }, async ({ err }) => {
    if (err) app.log.error({ err }, 'Stopping after an uncaught error');
    await drainAndClose(app);
  });
}
