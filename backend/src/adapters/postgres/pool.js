import pg from 'pg';

const { DATE, TIMESTAMPTZ, INT8 } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);

const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (date) => date);
types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(INT8, Number);

// A lost connection also fails the query that needs it, which is where it is reported.
// Without a listener the same event would end the process.
const leaveToQueries = () => {};

export function createPool(connectionString, options) {
  return new pg.Pool({
    ...options,
    connectionString,
    types,
    keepAlive: true,
    pipeline: true,
    connectionTimeoutMillis: 5000,
    // Releases the row locks of a transaction whose client has gone silent.
    idle_in_transaction_session_timeout: 10_000,
  })
    .on('error', leaveToQueries)
    .on('connect', (client) => client.on('error', leaveToQueries));
}
