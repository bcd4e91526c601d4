export const createReceiptRepository = (sql) => ({
  claim: (receipt) => sql.insertIfNew('receipts', receipt),

  find: (userId, key) => sql.row`SELECT * FROM receipts WHERE user_id = ${userId} AND key = ${key}`,

  saveAnswer: (userId, key, answer) => sql.rows`
    UPDATE receipts SET answer = ${answer} WHERE user_id = ${userId} AND key = ${key}`,

  deleteBefore: (instant) => sql.rows`DELETE FROM receipts WHERE created_at < ${instant}`,
});
