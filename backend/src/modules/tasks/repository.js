export const createTaskRepository = (sql) => ({
  addIfNew: (task) => sql.insertIfNew('tasks', task),

  find: (id) => sql.row`SELECT * FROM tasks WHERE id = ${id}`,

  lock: (id) => sql.row`SELECT * FROM tasks WHERE id = ${id} FOR NO KEY UPDATE`,

  update: (id, changes) => sql.update('tasks', id, changes),

  cancelOpen: (coupleId, cancelledBy, endedAt) => sql.rows`
    UPDATE tasks
    SET state = 'cancelled', cancelled_by = ${cancelledBy}, ended_at = ${endedAt},
      version = version + 1
    WHERE couple_id = ${coupleId} AND ended_at IS NULL RETURNING id`,

  clearCancelReasonsBy: (userId) =>
    sql.rows`UPDATE tasks SET cancel_reason = '' WHERE cancelled_by = ${userId}`,

  listWithRoute: (coupleId) => sql.rows`
    SELECT id FROM tasks WHERE couple_id = ${coupleId} AND point_count > 0 ORDER BY created_at, id`,

  findUnderway: (helperId) => sql.row`
    SELECT * FROM tasks WHERE helper_id = ${helperId} AND state IN ('in_progress', 'arrived')`,

  listByIds: (coupleId, ids) =>
    sql.rows`SELECT * FROM tasks WHERE id = ANY(${ids}) AND couple_id = ${coupleId}`,

  listAll: (coupleId, { cursor, limit }) => sql.rows`
    SELECT * FROM tasks
    WHERE couple_id = ${coupleId} AND (created_at, id) < (${cursor.at}, ${cursor.id})
    ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`,

  listOpen: (coupleId, { cursor, limit }) => sql.rows`
    SELECT * FROM tasks
    WHERE couple_id = ${coupleId} AND ended_at IS NULL
      AND (created_at, id) < (${cursor.at}, ${cursor.id})
    ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`,

  listEnded: (coupleId, { cursor, limit }) => sql.rows`
    SELECT * FROM tasks
    WHERE couple_id = ${coupleId} AND ended_at IS NOT NULL
      AND (ended_at, id) < (${cursor.at}, ${cursor.id})
    ORDER BY ended_at DESC, id DESC LIMIT ${limit + 1}`,
});
