export const createPeopleRepository = (sql) => ({
  addUserIfNew: (user) => sql.insertIfNew('users', user),

  findUser: (id) => sql.row`SELECT * FROM users WHERE id = ${id}`,

  findUserByAuthId: (authId) => sql.row`SELECT * FROM users WHERE auth_id = ${authId}`,

  listMembers: (coupleId) => sql.rows`SELECT * FROM users WHERE couple_id = ${coupleId}`,

  // Always in id order, so that two transactions cannot each hold the row the other wants.
  lockUsers: (ids) =>
    sql.rows`SELECT * FROM users WHERE id = ANY(${ids}) ORDER BY id FOR NO KEY UPDATE`,

  updateUser: (id, changes) => sql.update('users', id, changes),

  addCouple: (couple) => sql.insert('couples', couple),

  findCouple: (id) => sql.row`SELECT * FROM couples WHERE id = ${id}`,

  lockCouple: (id) => sql.row`SELECT * FROM couples WHERE id = ${id} FOR NO KEY UPDATE`,

  updateCouple: (id, changes) => sql.update('couples', id, changes),
});
