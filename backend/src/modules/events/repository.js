export const createEventRepository = (sql) => ({
  addIfNew: (event) => sql.insertIfNew('events', event),

  find: (id) => sql.row`SELECT * FROM events WHERE id = ${id}`,

  lock: (id) => sql.row`SELECT * FROM events WHERE id = ${id} FOR UPDATE`,

  update: (id, changes) => sql.update('events', id, changes),

  delete: (id) => sql.rows`DELETE FROM events WHERE id = ${id}`,

  list: (coupleId, { cursor, limit }) => sql.rows`
    SELECT * FROM events
    WHERE couple_id = ${coupleId} AND (created_at, id) < (${cursor.at}, ${cursor.id})
    ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`,

  listIds: (coupleId) => sql.rows`SELECT id FROM events WHERE couple_id = ${coupleId}`,

  listAnniversaries: (coupleId) =>
    sql.rows`SELECT * FROM events WHERE couple_id = ${coupleId} AND type = 'anniversary'`,

  // In id order, because the caller locks these rows one after another.
  listAllDayWithReminders: (coupleId) => sql.rows`
    SELECT id FROM events WHERE couple_id = ${coupleId} AND all_day AND reminders <> '{}'
    ORDER BY id`,
});
