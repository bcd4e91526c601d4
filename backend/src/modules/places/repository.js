export const createPlaceRepository = (sql) => ({
  addIfNew: (place) => sql.insertIfNew('places', place),

  find: (id) => sql.row`SELECT * FROM places WHERE id = ${id}`,

  update: (id, changes) => sql.update('places', id, changes),

  delete: (id) => sql.rows`DELETE FROM places WHERE id = ${id}`,

  list: (ownerId) =>
    sql.rows`SELECT * FROM places WHERE owner_id = ${ownerId} ORDER BY created_at, id`,
});
