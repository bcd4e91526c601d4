import { MINUTE_MS } from '@kissmile/core';
import { snakeCase } from 'change-case';
import memoize from 'memoize';
import pg from 'pg';

const BULK_TIMEOUT_MS = 10 * MINUTE_MS;

// The source code, not the input, determines these keys, so the caches are bounded.
const getColumnName = memoize((fieldName) => pg.escapeIdentifier(snakeCase(fieldName)));
const getTemplateText = memoize((strings) =>
  strings.reduce((text, part, index) => `${text}$${index}${part}`),
);

function describeColumns(row) {
  const fieldNames = Object.keys(row);
  return {
    columns: fieldNames.map((fieldName) => getColumnName(fieldName)).join(),
    placeholders: fieldNames.map((_, index) => `$${index + 1}`).join(),
    values: Object.values(row),
  };
}

/**
 * What repositories query with. The template tags send their values as parameters. `execute` and
 * `insert` have no result, so a transaction does not wait for them.
 */
export function createSql({ query, execute }) {
  return {
    row: async (strings, ...values) =>
      (await query({ text: getTemplateText(strings), values }))[0] ?? null,

    // A prepared statement's plan suits the average couple, and may read all rows of a large one.
    rows: (strings, ...values) =>
      query({ text: getTemplateText(strings), values, isPrepared: false }),

    /** Like `rows`, for a statement that has no limit on its row count and may take minutes. */
    bulkRows: (strings, ...values) =>
      query({
        text: getTemplateText(strings),
        values,
        isPrepared: false,
        timeoutMs: BULK_TIMEOUT_MS,
      }),

    execute: (strings, ...values) => execute({ text: getTemplateText(strings), values }),

    async insert(table, row) {
      const { columns, placeholders, values } = describeColumns(row);
      await execute({ text: `INSERT INTO ${table} (${columns}) VALUES (${placeholders})`, values });
    },

    /** Returns false where a unique key is taken, after waiting for whoever is taking it. */
    async insertIfNew(table, row) {
      const { columns, placeholders, values } = describeColumns(row);
      const text = `INSERT INTO ${table} (${columns}) VALUES (${placeholders}) ON CONFLICT DO NOTHING RETURNING 1`;
      return (await query({ text, values })).length > 0;
    },

    async update(table, id, changes) {
      const { columns, placeholders, values } = describeColumns({ id, ...changes });
      const text = `UPDATE ${table} SET (${columns}) = ROW(${placeholders}) WHERE id = $1 RETURNING *`;
      return (await query({ text, values }))[0] ?? null;
    },
  };
}
