import { createSql, rethrowStoreError, runStatement } from './sql.js';

/**
 * Runs `work(sql)` in a transaction on a pipelined connection of `pool`. A statement without a
 * result costs no round trip: if it fails, the next query or the commit rejects with its error.
 */
export async function runTransaction(pool, work) {
  const client = await pool.connect().catch(rethrowStoreError);
  let firstError;

  // PostgreSQL answers in order, and after an error it fails every statement until the rollback.
  const sendStatement = (text, values) =>
    runStatement(client, text, values).catch((error) => {
      firstError ??= error;
    });

  async function query(text, values) {
    const rows = await sendStatement(text, values);
    if (firstError) throw firstError;
    return rows;
  }

  function execute(text, values) {
    sendStatement(text, values);
  }

  try {
    execute('BEGIN');
    const result = await work(createSql({ query, execute }));
    await query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(rethrowStoreError);
    throw error;
  } finally {
    client.release();
  }
}
