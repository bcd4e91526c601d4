import pg from 'pg';

const { DATE, TIMESTAMPTZ, INT8 } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);

/** Converts "2027-03-10 12:00:00.5+00" to ISO 8601. A Date is slow, and UTC needs none. */
export function convertToInstant(text) {
  if (!text.endsWith('+00')) return parseTimestamp(text).toISOString();
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (date) => date);
types.setTypeParser(TIMESTAMPTZ, convertToInstant);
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
