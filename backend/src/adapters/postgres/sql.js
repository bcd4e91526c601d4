import { camelCase, snakeCase } from 'change-case';
import memoize from 'memoize';
import pg from 'pg';
import { StoreUnavailableError } from '../../support/errors.js';

// SQLSTATE classes: connection lost, transaction rolled back, out of resources, shut down.
const TRANSIENT_SQLSTATE = /^(08|40|53|57)/;

// The source code, not the input, determines these keys, so the caches are bounded.
let statementCount = 0;
const getStatementName = memoize(() => `kissmile_${statementCount++}`);
const getFieldName = memoize(camelCase);
const getColumnName = memoize((fieldName) => pg.escapeIdentifier(snakeCase(fieldName)));
const getTemplateText = memoize((strings) =>
  strings.reduce((text, part, index) => `${text}$${index}${part}`),
);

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

function describeColumns(row) {
  const fieldNames = Object.keys(row);
  return {
    columns: fieldNames.map((fieldName) => getColumnName(fieldName)).join(),
    placeholders: fieldNames.map((_, index) => `$${index + 1}`).join(),
    values: Object.values(row),
  };
}

/** Resolves to the rows, with their columns in camel case. `text` is prepared once per connection. */
export function runStatement(connection, text, values) {
  const config = { name: getStatementName(text), text, values, rowMode: 'array' };
  // With pg's own promise, every query and its result would be promoted to the old generation.
  return new Promise((resolve, reject) => {
    connection.query(config, (error, result) => (error ? reject(error) : resolve(result)));
  }).then(convertToObjects, rethrowStoreError);
}

/**
 * What repositories query with. `rows`, `row` and `execute` are template tags whose values travel
 * as parameters. `execute` has no result, so a transaction does not wait for it.
 */
export function createSql({ query, execute }) {
  return {
    rows: (strings, ...values) => query(getTemplateText(strings), values),

    row: async (strings, ...values) => (await query(getTemplateText(strings), values))[0] ?? null,

    execute: (strings, ...values) => execute(getTemplateText(strings), values),

    async insert(table, row) {
      const { columns, placeholders, values } = describeColumns(row);
      await execute(`INSERT INTO ${table} (${columns}) VALUES (${placeholders})`, values);
    },

    /** Returns false where a unique key is taken, after waiting for whoever is taking it. */
    async insertIfNew(table, row) {
      const { columns, placeholders, values } = describeColumns(row);
      const text = `INSERT INTO ${table} (${columns}) VALUES (${placeholders}) ON CONFLICT DO NOTHING RETURNING 1`;
      return (await query(text, values)).length > 0;
    },

    async update(table, id, changes) {
      const { columns, placeholders, values } = describeColumns({ id, ...changes });
      const text = `UPDATE ${table} SET (${columns}) = ROW(${placeholders}) WHERE id = $1 RETURNING *`;
      return (await query(text, values))[0] ?? null;
    },
  };
}

/** pg reports a broken connection with plain errors, and everything else with a SQLSTATE. */
export function rethrowStoreError(error) {
  const isStatementFault =
    error instanceof pg.DatabaseError &&
    error.severity !== 'FATAL' &&
    !TRANSIENT_SQLSTATE.test(error.code);
  throw isStatementFault ? error : new StoreUnavailableError(error.message || error.code);
}
