export const createAuthRepository = ({ signInCodes, sessions, users }) => ({
  replaceCode: (code) => signInCodes.put({ ...code, tries: 0 }),
  countTry: (authId) => signInCodes.update({ authId }, ({ tries }) => ({ tries: tries + 1 })),
  takeCode: (authId, codeHash) => signInCodes.remove({ authId, codeHash }),
  deleteCode: (authId) => signInCodes.remove({ authId }),
  deleteCodesBefore: (instant) => signInCodes.remove(({ expiresAt }) => expiresAt < instant),
  addSession: sessions.insert,
  async findSessionUser(tokenHash, usedSince) {
    const session = await sessions.find(
      (row) => row.tokenHash === tokenHash && row.lastUsedAt > usedSince,
    );
    return (
      session && {
        ...(await users.find({ id: session.userId })),
        sessionId: session.id,
        lastUsedAt: session.lastUsedAt,
      }
    );
  },
  findSessionWithReminder: (userId, reminderId) =>
    sessions.find((row) => row.userId === userId && row.localReminderIds?.includes(reminderId)),
  updateSession: (id, changes) => sessions.update({ id }, changes),
  deleteSession: (id) => sessions.remove({ id }),
  deleteSessionsOf: (userId) => sessions.remove({ userId }),
  deleteSessionsBefore: (instant) => sessions.remove(({ lastUsedAt }) => lastUsedAt < instant),
  clearPushToken: (pushToken) =>
    sessions.update({ pushToken }, { pushToken: null, pushPlatform: null }),
  async listPushTargets(userId) {
    const reachable = await sessions.all((row) => row.userId === userId && row.pushToken);
    return reachable.map((row) => ({ token: row.pushToken, platform: row.pushPlatform }));
  },
});
