export const createPeopleRepository = (sql) => ({
  addUserIfNew: (user) => sql.insertIfNew('users', user),

  findUser: (id) => sql.row`SELECT * FROM users WHERE id = ${id}`,

  findUserByAuthId: (authId) => sql.row`SELECT * FROM users WHERE auth_id = ${authId}`,

  listMembers: (coupleId) => sql.rows`SELECT * FROM users WHERE couple_id = ${coupleId}`,

  // Always in id order, so that two transactions cannot each hold the row the other wants.
  lockUsers: (ids) =>
    sql.rows`SELECT * FROM users WHERE id = ANY(${ids}) ORDER BY id FOR NO KEY UPDATE`,

  // Not a row lock, which would come before `lockUsers` and so break its order.
  acquireAdvisoryLock: (userId) =>
    sql.rows`SELECT pg_advisory_xact_lock(hashtextextended(${userId}, 0))`,

  updateUser: (id, changes) => sql.update('users', id, changes),

  deleteUser: (id) => sql.bulkRows`DELETE FROM users WHERE id = ${id}`,

  addCouple: (couple) => sql.insert('couples', couple),

  findCouple: (id) => sql.row`SELECT * FROM couples WHERE id = ${id}`,

  lockCouple: (id) => sql.row`SELECT * FROM couples WHERE id = ${id} FOR NO KEY UPDATE`,

  lockActiveCoupleShared: (id) =>
    sql.row`SELECT id FROM couples WHERE id = ${id} AND ended_at IS NULL FOR KEY SHARE`,

  lockActiveCoupleExclusive: (id) =>
    sql.row`SELECT id FROM couples WHERE id = ${id} AND ended_at IS NULL FOR UPDATE`,

  updateCouple: (id, changes) => sql.update('couples', id, changes),

  deleteCouple: (id) => sql.bulkRows`DELETE FROM couples WHERE id = ${id}`,

  addFormerMember: (member) => sql.insert('former_members', member),

  findFormerMember: (coupleId) =>
    sql.row`SELECT * FROM former_members WHERE couple_id = ${coupleId} LIMIT 1`,

  listFormerCouples: (userId) => sql.rows`
    SELECT couples.* FROM former_members JOIN couples ON couples.id = couple_id
    WHERE user_id = ${userId} ORDER BY ended_at DESC, id DESC`,
});
