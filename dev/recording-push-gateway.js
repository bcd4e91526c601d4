/** A PushGateway that reaches no server: it keeps what was sent, and `deliver` plays the partner. */
export function createRecordingPushGateway() {
  const handlers = new Set();
  const registered = [];
  const sent = [];
  return {
    registered,
    sent,
    register: async (token) => void registered.push(token),
    send: async (userId, payload) => void sent.push({ userId, payload }),
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    deliver: (notification) => Promise.all([...handlers].map((handler) => handler(notification))),
  };
}
