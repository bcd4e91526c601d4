export const createCycleDayRepository = (sql) => ({
  addIfNew: (day) => sql.insertIfNew('cycle_days', day),

  find: (ownerId, date) =>
    sql.row`SELECT * FROM cycle_days WHERE owner_id = ${ownerId} AND date = ${date}`,

  update: (id, changes) => sql.update('cycle_days', id, changes),

  delete: (id) => sql.rows`DELETE FROM cycle_days WHERE id = ${id}`,

  list: (ownerId, { beforeDate, changedAfter, limit }) => sql.rows`
    SELECT * FROM cycle_days
    WHERE owner_id = ${ownerId} AND date < ${beforeDate} AND version > ${changedAfter}
    ORDER BY date DESC LIMIT ${limit + 1}`,

  count: (ownerId) =>
    sql.row`SELECT count(*) AS day_count FROM cycle_days WHERE owner_id = ${ownerId}`,

  listFlowDays: (ownerId) => sql.rows`
    SELECT date, flow, is_cycle_excluded FROM cycle_days
    WHERE owner_id = ${ownerId} AND flow <> 'none'`,
});
