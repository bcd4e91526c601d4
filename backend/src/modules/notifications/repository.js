export const createNotificationRepository = (sql) => ({
  addIfNew: (notification) => sql.insertIfNew('notifications', notification),

  find: (id) => sql.row`SELECT * FROM notifications WHERE id = ${id}`,

  list: (userId, coupleId, { cursor, limit }) => sql.rows`
    SELECT * FROM notifications
    WHERE user_id = ${userId} AND (couple_id IS NULL OR couple_id = ${coupleId})
      AND (created_at, id) < (${cursor.at}, ${cursor.id})
    ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`,

  listUndelivered: (userId) =>
    sql.rows`SELECT id FROM notifications WHERE user_id = ${userId} AND delivered_at IS NULL`,

  deleteByRefId: (coupleId, refId) =>
    sql.rows`DELETE FROM notifications WHERE ref_id = ${refId} AND couple_id = ${coupleId}`,

  /** Returns the ids of those that were not delivered yet. */
  deleteByCouple: (coupleId) => sql.bulkRows`
    WITH deleted AS (DELETE FROM notifications WHERE couple_id = ${coupleId} RETURNING *)
    SELECT id FROM deleted WHERE delivered_at IS NULL`,

  /** Sets each time only where it is still empty. */
  stamp: (userId, ids, { deliveredAt, readAt }) => sql.rows`
    UPDATE notifications
    SET delivered_at = coalesce(delivered_at, ${deliveredAt}), read_at = coalesce(read_at, ${readAt})
    WHERE user_id = ${userId} AND id = ANY(${ids})`,
});
