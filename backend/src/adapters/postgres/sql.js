import { camelCase, snakeCase } from 'change-case';
import pg from 'pg';
import { StoreUnavailableError } from '../../support/errors.js';

// SQLSTATE classes: connection lost, transaction rolled back, out of resources, shut down.
const PASSING_FAULT = /^(08|40|53|57)/;
const statementNames = new Map();

/**
 * What repositories query with. `rows` and `row` are template tags whose values travel as
 * parameters; columns come back in camel case. Every statement is prepared once per connection.
 */
export function createSql(connection) {
  async function query(text, values) {
    if (!statementNames.has(text)) statementNames.set(text, `kissmile_${statementNames.size}`);
    const { fields, rows } = await connection
      .query({ name: statementNames.get(text), text, values, rowMode: 'array' })
      .catch(rethrowStoreError);
    const names = fields.map(({ name }) => camelCase(name));
    return rows.map((row) => Object.fromEntries(names.map((name, index) => [name, row[index]])));
  }

  const rows = (strings, ...values) =>
    query(
      strings.reduce((text, part, index) => `${text}$${index}${part}`),
      values,
    );

  function columnsOf(row) {
    const fields = Object.keys(row);
    return {
      columns: fields.map((field) => pg.escapeIdentifier(snakeCase(field))).join(),
      slots: fields.map((_, index) => `$${index + 1}`).join(),
      values: Object.values(row),
    };
  }

  return {
    rows,
    row: async (...statement) => (await rows(...statement))[0] ?? null,

    async insert(table, row) {
      const { columns, slots, values } = columnsOf(row);
      await query(`INSERT INTO ${table} (${columns}) VALUES (${slots})`, values);
    },

    /** Returns false where a unique key is taken, after waiting for whoever is taking it. */
    async insertIfNew(table, row) {
      const { columns, slots, values } = columnsOf(row);
      const text = `INSERT INTO ${table} (${columns}) VALUES (${slots}) ON CONFLICT DO NOTHING RETURNING 1`;
      return (await query(text, values)).length > 0;
    },

    async update(table, id, changes) {
      const { columns, slots, values } = columnsOf({ id, ...changes });
      const text = `UPDATE ${table} SET (${columns}) = ROW(${slots}) WHERE id = $1 RETURNING *`;
      return (await query(text, values))[0] ?? null;
    },
  };
}

/** pg reports a broken connection with plain errors, and everything else with a SQLSTATE. */
export function rethrowStoreError(error) {
  const isStatementFault =
    error instanceof pg.DatabaseError &&
    error.severity !== 'FATAL' &&
    !PASSING_FAULT.test(error.code);
  throw isStatementFault ? error : new StoreUnavailableError(error.message || error.code);
}
