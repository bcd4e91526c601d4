/** Events whose sender can await the listeners, as a phone awaits a background task. */
export function createEmitter() {
  const listeners = new Set();
  return {
    on(event, handler) {
      const listener = { event, handler };
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (event, value) =>
      Promise.all(
        [...listeners]
          .filter((listener) => listener.event === event)
          .map(({ handler }) => handler(value)),
      ),
  };
}
