import { LIVE_ACCOUNT_DELETED, LIVE_SIGNED_OUT, SECOND_MS } from '@kissmile/core';

const QUIET_BEFORE_PING_MS = 20 * SECOND_MS;
const ANSWER_DEADLINE_MS = 10 * SECOND_MS;
const LONGEST_PAUSE_MS = 10 * SECOND_MS;

/** The WebSocket to the server. Sockets die silently on phones, so it pings and reconnects. */
export function createLiveConnection({ device, token, onSignedOut }) {
  const listeners = new Set();
  let socket = null;
  let failures = 0;
  let timer;

  const tell = (message) =>
    listeners.forEach(({ type, handler }) => type === message.type && handler(message));

  function after(delayMs, action) {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  }

  function disconnect() {
    clearTimeout(timer);
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
    socket = null;
  }

  function reconnectSoon() {
    disconnect();
    tell({ type: 'lost' });
    // The jitter keeps all phones from returning at once after a server restart.
    after(
      Math.min(SECOND_MS * 2 ** failures++, LONGEST_PAUSE_MS) * (0.5 + Math.random() / 2),
      connect,
    );
  }

  function ask(message) {
    socket.send(JSON.stringify(message));
    after(ANSWER_DEADLINE_MS, reconnectSoon);
  }

  function connect() {
    disconnect();
    after(ANSWER_DEADLINE_MS, reconnectSoon);
    socket = device.network.openSocket(`${device.apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => ask({ token });
    socket.onclose = ({ code }) => {
      const isAccountDeleted = code === LIVE_ACCOUNT_DELETED;
      if (isAccountDeleted || code === LIVE_SIGNED_OUT) onSignedOut({ isAccountDeleted });
      else reconnectSoon();
    };
    socket.onmessage = ({ data }) => {
      failures = 0;
      after(QUIET_BEFORE_PING_MS, () => ask({ type: 'ping' }));
      tell(JSON.parse(data));
    };
  }

  return {
    connect,
    disconnect,
    on(type, handler) {
      const listener = { type, handler };
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
