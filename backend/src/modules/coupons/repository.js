export const createCouponRepository = (sql) => ({
  addIfNew: (coupon) => sql.insertIfNew('coupons', coupon),

  lock: (id) => sql.row`SELECT * FROM coupons WHERE id = ${id} FOR UPDATE`,

  update: (id, changes) => sql.update('coupons', id, changes),

  delete: (id) => sql.rows`DELETE FROM coupons WHERE id = ${id}`,

  count: (coupleId, giverId) => sql.row`
    SELECT count(*) AS coupon_count FROM coupons
    WHERE couple_id = ${coupleId} AND giver_id = ${giverId}`,

  list: (coupleId, { cursor, limit }) => sql.rows`
    SELECT * FROM coupons
    WHERE couple_id = ${coupleId} AND (created_at, id) < (${cursor.at}, ${cursor.id})
    ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`,
});

export const createRedemptionRepository = (sql) => ({
  addIfNew: (redemption) => sql.insertIfNew('redemptions', redemption),

  find: (id) => sql.row`SELECT * FROM redemptions WHERE id = ${id}`,

  lock: (id) => sql.row`SELECT * FROM redemptions WHERE id = ${id} FOR UPDATE`,

  update: (id, changes) => sql.update('redemptions', id, changes),

  cancelOwed: (coupleId, endedAt) => sql.rows`
    UPDATE redemptions SET state = 'cancelled', ended_at = ${endedAt}
    WHERE couple_id = ${coupleId} AND state = 'owed' RETURNING *`,

  clearTitlesBy: (giverId) =>
    sql.rows`UPDATE redemptions SET title = '' WHERE giver_id = ${giverId}`,

  listByIds: (coupleId, ids) =>
    sql.rows`SELECT * FROM redemptions WHERE id = ANY(${ids}) AND couple_id = ${coupleId}`,

  listAll: (coupleId, { cursor, limit }) => sql.rows`
    SELECT * FROM redemptions
    WHERE couple_id = ${coupleId} AND (redeemed_at, id) < (${cursor.at}, ${cursor.id})
    ORDER BY redeemed_at DESC, id DESC LIMIT ${limit + 1}`,

  listOwed: (coupleId, { cursor, limit }) => sql.rows`
    SELECT * FROM redemptions
    WHERE couple_id = ${coupleId} AND state = 'owed'
      AND (redeemed_at, id) < (${cursor.at}, ${cursor.id})
    ORDER BY redeemed_at DESC, id DESC LIMIT ${limit + 1}`,
});
