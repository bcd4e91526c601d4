import { camelCase } from 'change-case';
import memoize from 'memoize';
import pg from 'pg';
import { StoreUnavailableError } from '../../support/errors.js';

/** Bounds the wait on a connection that has gone silent. */
export const QUERY_TIMEOUT_MS = 10_000;
// SQLSTATE classes: connection lost, transaction rolled back, out of resources, shut down.
const TRANSIENT_SQLSTATE = /^(08|40|53|57)/;

let statementCount = 0;
const getStatementName = memoize(() => `kissmile_${statementCount++}`);
const getFieldName = memoize(camelCase);

/** pg reports a broken connection with plain errors, and everything else with a SQLSTATE. */
export function rethrowStoreError(error) {
  const isStatementFault =
    error instanceof pg.DatabaseError &&
    error.severity !== 'FATAL' &&
    !TRANSIENT_SQLSTATE.test(error.code);
  throw isStatementFault ? error : new StoreUnavailableError(error.message || error.code);
}

function convertToObjects({ fields, rows }) {
  const fieldNames = fields.map(({ name }) => getFieldName(name));
  // V8 may allocate pg's `rows` array in the old generation. Unless it is emptied, it then keeps
  // every row until the next full collection, which adds 100 MiB to the heap under load.
  return rows.splice(0).map((values) => {
    const row = {};
    for (let index = 0; index < fieldNames.length; index++) row[fieldNames[index]] = values[index];
    return row;
  });
}

/** Resolves to the rows, with their columns in camel case. */
function sendStatement(client, { text, values, isPrepared = true, timeoutMs = QUERY_TIMEOUT_MS }) {
  const name = isPrepared ? getStatementName(text) : undefined;
  // pg's own promise and its `query_timeout` each promote every query to the old generation.
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No result in ${timeoutMs} ms`)), timeoutMs);
    client.query({ name, text, values, rowMode: 'array' }, (error, result) => {
      clearTimeout(timer);
      if (error) reject(error);
      else resolve(result);
    });
  }).then(convertToObjects, rethrowStoreError);
}

/** Discards the client after a transient fault, because it may still owe a result. */
async function runWithClient(pool, work) {
  const client = await pool.connect().catch(rethrowStoreError);
  try {
    const result = await work(client);
    client.release();
    return result;
  } catch (error) {
    client.release(error instanceof StoreUnavailableError);
    throw error;
  }
}

export const runStatement = (pool, statement) =>
  runWithClient(pool, (client) => sendStatement(client, statement));

/** `execute` costs no round trip: if its statement fails, the next `query` rejects with its error. */
function createPipeline(client) {
  let firstError;

  // PostgreSQL answers in order, and after an error it fails every statement until the rollback.
  const enqueueStatement = (statement) =>
    sendStatement(client, statement).catch((error) => {
      firstError ??= error;
    });

  return {
    execute(statement) {
      enqueueStatement(statement);
    },
    async query(statement) {
      const rows = await enqueueStatement(statement);
      if (firstError) throw firstError;
      return rows;
    },
  };
}

/** Runs `work({ query, execute })` in a transaction. `pool` must be in pipeline mode. */
export const runTransaction = (pool, work) =>
  runWithClient(pool, async (client) => {
    const pipeline = createPipeline(client);
    try {
      pipeline.execute({ text: 'BEGIN', isPrepared: false });
      const result = await work(pipeline);
      await pipeline.query({ text: 'COMMIT', isPrepared: false });
      return result;
    } catch (error) {
      // Discarding the client rolls back too, and does not wait for a silent connection.
      if (!(error instanceof StoreUnavailableError))
        await sendStatement(client, { text: 'ROLLBACK', isPrepared: false });
      throw error;
    }
  });
