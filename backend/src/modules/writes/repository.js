export const createReceiptRepository = (sql) => ({
  claim: (receipt) => sql.insertIfNew('receipts', receipt),

  /** `lockActiveCoupleShared`, then `claim`. Returns null unless both succeed. */
  claimUnderSharedLock: ({ userId, key, coupleId, requestHash, createdAt }) => sql.row`
    INSERT INTO receipts (user_id, key, couple_id, request_hash, created_at)
    SELECT ${userId}, ${key}, id, ${requestHash}, ${createdAt} FROM couples
    WHERE id = ${coupleId} AND ended_at IS NULL FOR KEY SHARE
    ON CONFLICT DO NOTHING RETURNING 1`,

  find: (userId, key) => sql.row`SELECT * FROM receipts WHERE user_id = ${userId} AND key = ${key}`,

  saveAnswer: (userId, key, answer) => sql.execute`
    UPDATE receipts SET answer = ${answer} WHERE user_id = ${userId} AND key = ${key}`,

  // The receipt for POST /pair predates the couple that its answer describes.
  deleteByCouple: (coupleId) => sql.bulkRows`
    DELETE FROM receipts
    WHERE couple_id = ${coupleId} OR (couple_id IS NULL AND answer #>> '{couple,id}' = ${coupleId})`,

  deleteBefore: (instant) => sql.bulkRows`DELETE FROM receipts WHERE created_at < ${instant}`,
});
