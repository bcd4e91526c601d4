export const createReceiptRepository = (sql) => ({
  claim: (receipt) => sql.insertIfNew('receipts', receipt),

  find: (userId, key) => sql.row`SELECT * FROM receipts WHERE user_id = ${userId} AND key = ${key}`,

  saveAnswer: (userId, key, answer) => sql.execute`
    UPDATE receipts SET answer = ${answer} WHERE user_id = ${userId} AND key = ${key}`,

  // The receipt for POST /pair predates the couple that its answer describes.
  deleteByCouple: (coupleId) => sql.bulkRows`
    DELETE FROM receipts
    WHERE couple_id = ${coupleId} OR (couple_id IS NULL AND answer #>> '{couple,id}' = ${coupleId})`,

  deleteBefore: (instant) => sql.bulkRows`DELETE FROM receipts WHERE created_at < ${instant}`,
});
