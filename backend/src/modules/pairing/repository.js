export const createInviteRepository = (sql) => ({
  addIfNew: (invite) => sql.insertIfNew('invites', invite),

  find: (code) => sql.row`SELECT * FROM invites WHERE code = ${code}`,

  findUsable: (userId, instant) => sql.row`
    SELECT * FROM invites WHERE user_id = ${userId} AND NOT is_spent AND expires_at > ${instant}`,

  spendAllOf: (userIds) =>
    sql.rows`UPDATE invites SET is_spent = true WHERE user_id = ANY(${userIds})`,

  deleteBefore: (instant) => sql.bulkRows`DELETE FROM invites WHERE expires_at < ${instant}`,
});
