const compare = (a, b) => Number(a > b) - Number(a < b);

/**
 * A table over a Map. `where` is a test function or fields to match. Rows are copied in and out,
 * as a database would, and each change tells `onChange` how to undo it.
 */
export function openTable(rows, keyFields, onChange) {
  const keyOf = (row) => keyFields.map((field) => row[field]).join();

  function matching(where) {
    const wanted = Object.entries(where);
    const test =
      typeof where === 'function'
        ? where
        : (row) => wanted.every(([field, value]) => row[field] === value);
    return [...rows.values()].filter(test);
  }

  function change(key, row) {
    const store = (value) => (value ? rows.set(key, value) : rows.delete(key));
    const before = rows.get(key);
    onChange(() => store(before));
    store(row && { ...row });
    return row;
  }

  const table = {
    all: async (where) => matching(where).map((row) => ({ ...row })),
    find: async (where) => (await table.all(where))[0] ?? null,
    put: async (row) => change(keyOf(row), row),
    insertIfNew: async (row) => !rows.has(keyOf(row)) && Boolean(change(keyOf(row), row)),

    async insert(row) {
      if (!(await table.insertIfNew(row))) throw new Error(`Duplicate ${keyFields}`);
    },

    /** Changes every match and returns the first. `changes` may be a function of the row. */
    async update(where, changes) {
      const changed = matching(where).map((row) =>
        change(keyOf(row), { ...row, ...(typeof changes === 'function' ? changes(row) : changes) }),
      );
      return changed[0] ?? null;
    },

    async remove(where) {
      const removed = matching(where);
      for (const row of removed) change(keyOf(row), null);
      return removed[0] ?? null;
    },

    /** Returns the matching rows in ascending order of `field`, then of id. */
    async listAscending(where, field) {
      return (await table.all(where)).sort(
        (a, b) => compare(a[field], b[field]) || compare(a.id, b.id),
      );
    },

    async newestFirst(where, field, { cursor, limit }) {
      const order = (a, b) => compare(b[field], a[field]) || compare(b.id, a.id);
      const lastSeen = { [field]: cursor.at, id: cursor.id };
      const older = (await table.all(where)).filter((row) => order(row, lastSeen) > 0);
      return older.sort(order).slice(0, limit + 1);
    },
  };
  return table;
}
