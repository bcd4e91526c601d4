export const createAuthRepository = (sql) => ({
  replaceCode: ({ authId, salt, codeHash, expiresAt }) => sql.rows`
    INSERT INTO sign_in_codes (auth_id, salt, code_hash, tries, expires_at)
    VALUES (${authId}, ${salt}, ${codeHash}, 0, ${expiresAt})
    ON CONFLICT (auth_id) DO UPDATE SET (salt, code_hash, tries, expires_at) =
      (excluded.salt, excluded.code_hash, 0, excluded.expires_at)`,

  countTry: (authId) => sql.row`
    UPDATE sign_in_codes SET tries = tries + 1 WHERE auth_id = ${authId} RETURNING *`,

  takeCode: (authId, codeHash) => sql.row`
    DELETE FROM sign_in_codes WHERE auth_id = ${authId} AND code_hash = ${codeHash} RETURNING *`,

  deleteCode: (authId) => sql.rows`DELETE FROM sign_in_codes WHERE auth_id = ${authId}`,

  deleteCodesBefore: (instant) => sql.rows`DELETE FROM sign_in_codes WHERE expires_at < ${instant}`,

  addSession: (session) => sql.insert('sessions', session),

  findSessionUser: (tokenHash, usedSince) => sql.row`
    SELECT users.*, sessions.id AS session_id, sessions.last_used_at
    FROM sessions JOIN users ON users.id = sessions.user_id
    WHERE token_hash = ${tokenHash} AND last_used_at > ${usedSince}`,

  findSessionWithReminder: (userId, reminderId) => sql.row`
    SELECT id FROM sessions WHERE user_id = ${userId} AND ${reminderId} = ANY(local_reminder_ids)`,

  updateSession: (id, changes) => sql.update('sessions', id, changes),

  deleteSession: (id) => sql.rows`DELETE FROM sessions WHERE id = ${id}`,

  deleteSessionsOf: (userId) => sql.rows`DELETE FROM sessions WHERE user_id = ${userId}`,

  deleteSessionsBefore: (instant) => sql.rows`DELETE FROM sessions WHERE last_used_at < ${instant}`,

  clearPushToken: (token) => sql.rows`
    UPDATE sessions SET push_token = NULL, push_platform = NULL WHERE push_token = ${token}`,

  listPushTargets: (userId) => sql.rows`
    SELECT push_token AS token, push_platform AS platform
    FROM sessions WHERE user_id = ${userId} AND push_token IS NOT NULL`,
});
