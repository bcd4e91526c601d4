const ABNORMAL_CLOSE = 1006;

/** Passes the app's calls to `transport` for as long as the pretend phone has a signal. */
export function createStandInNetwork(phone, run, transport) {
  const hasSignal = () => run.isAlive() && phone.state.network === 'online';

  async function crossTheAir({ signal }) {
    if (hasSignal()) return;
    if (phone.state.network === 'hanging' && !signal.aborted)
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
    throw new Error('Network Error');
  }

  return {
    onChange: (listener) => run.on('connection', listener),

    async httpAdapter(config) {
      await crossTheAir(config);
      const response = await transport.send(config);
      await crossTheAir(config);
      return response;
    },

    openSocket(url) {
      let line = hasSignal() ? transport.openSocket(url) : null;
      const stopWatching = run.on('signalLost', goDead);
      const socket = { send: (data) => line?.send(data), close };

      function close() {
        stopWatching();
        line?.close();
        line = null;
      }

      // A hanging network gives the socket no sign that it is dead.
      function goDead() {
        close();
        if (run.isAlive() && phone.state.network === 'airplane')
          socket.onclose?.({ code: ABNORMAL_CLOSE });
      }

      if (!line) queueMicrotask(goDead);
      for (const type of ['open', 'message', 'error', 'close'])
        line?.addEventListener(type, (event) => line && socket[`on${type}`]?.(event));
      return socket;
    },
  };
}
