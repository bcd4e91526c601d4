import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

/** Starts a TCP proxy to the database at `databaseUrl`, which lasts until test `t` ends. */
export async function startDatabaseProxy(t, databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = [];

  function forwardData(source, destination) {
    sockets.push(source);
    source.on('error', () => destination.destroy()).pipe(destination);
  }

  const server = createServer({ noDelay: true, allowHalfOpen: true }, (downstream) => {
    const upstream = connect({ ...target, noDelay: true, allowHalfOpen: true });
    forwardData(downstream, upstream);
    forwardData(upstream, downstream);
  });
  const listen = (proxyPort) => once(server.listen(proxyPort, '127.0.0.1'), 'listening');

  function refuseConnections() {
    server.close();
    sockets.forEach((socket) => socket.destroy());
  }

  await listen(0);
  t.after(refuseConnections);
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;

  return {
    url: url.href,
    refuseConnections,
    acceptConnections: () => listen(Number(url.port)),
    /** Stops forwarding on the open connections and tells neither end. New connections work. */
    freezeConnections: () => sockets.forEach((socket) => socket.unpipe().pause()),
  };
}
