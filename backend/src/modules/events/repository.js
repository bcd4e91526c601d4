export const createEventRepository = (sql) => ({
  addIfNew: (event) => sql.insertIfNew('events', event),

  find: (id) => sql.row`SELECT * FROM events WHERE id = ${id}`,

  lock: (id) => sql.row`SELECT * FROM events WHERE id = ${id} FOR UPDATE`,

  update: (id, changes) => sql.update('events', id, changes),

  delete: (id) => sql.rows`DELETE FROM events WHERE id = ${id}`,

  list: (coupleId, { cursor, limit, updatedAfter = '-infinity' }) => sql.rows`
    SELECT * FROM events
    WHERE couple_id = ${coupleId} AND (created_at, id) < (${cursor.at}, ${cursor.id})
      AND updated_at > ${updatedAfter}
    ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`,

  /** Must equal `getEventsChecksum` of all the couple's events. */
  getChecksum: (coupleId) => sql.row`
    SELECT coalesce(sum((('x' || right(id::text, 7))::bit(28)::bigint + 1) * version), 0)::bigint
      AS checksum
    FROM events WHERE couple_id = ${coupleId}`,

  listIds: (coupleId) => sql.rows`SELECT id FROM events WHERE couple_id = ${coupleId}`,

  listAnniversaries: (coupleId) =>
    sql.rows`SELECT * FROM events WHERE couple_id = ${coupleId} AND type = 'anniversary'`,

  // In id order, because the caller locks these rows one after another.
  listAllDayWithReminders: (coupleId) => sql.rows`
    SELECT id FROM events WHERE couple_id = ${coupleId} AND all_day AND reminders <> '{}'
    ORDER BY id`,
});
