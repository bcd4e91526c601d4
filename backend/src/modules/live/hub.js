import { LIVE_SIGNED_OUT } from '@kissmile/core';

const SERVICE_RESTART = 1012;

/** This process's signed-in sockets, by person. */
export function createHub() {
  const connectionsOf = new Map();

  return {
    join({ id: userId, sessionId }, socket) {
      const connection = { sessionId, socket };
      const connections = connectionsOf.get(userId) ?? new Set();
      connectionsOf.set(userId, connections.add(connection));
      socket.once('close', () => {
        connections.delete(connection);
        if (connections.size === 0) connectionsOf.delete(userId);
      });
    },

    onEvent({ to, message, endedSessionId, closeCode }) {
      for (const { sessionId, socket } of to.flatMap((userId) => [
        ...(connectionsOf.get(userId) ?? []),
      ])) {
        if (message) socket.send(JSON.stringify(message));
        if (sessionId === endedSessionId) socket.close(LIVE_SIGNED_OUT);
        if (closeCode) socket.close(closeCode);
      }
    },

    /** Phones refetch when they reconnect, which makes up for whatever was missed. */
    onGap() {
      for (const connections of connectionsOf.values()) {
        for (const { socket } of connections) socket.close(SERVICE_RESTART);
      }
    },
  };
}
