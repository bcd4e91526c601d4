// Updates a query whose data is a plain array of rows, then refetches its resource.

async function updateRows(cache, queryKey, update) {
  await cache.put(queryKey, (rows) => rows && update(rows));
  cache.scheduleRefresh(queryKey[0]);
}

/** Replaces or appends `saved`, unless the cached row has a higher `version`, as after a replay. */
export const cacheSavedRow = (cache, queryKey, saved) =>
  updateRows(cache, queryKey, (rows) => {
    const cached = rows.find(({ id }) => id === saved.id);
    if (!cached) return [...rows, saved];
    return cached.version > saved.version
      ? rows
      : rows.map((row) => (row === cached ? saved : row));
  });

export const removeCachedRow = (cache, queryKey, rowId) =>
  updateRows(cache, queryKey, (rows) => rows.filter(({ id }) => id !== rowId));
