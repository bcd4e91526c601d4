export const createWishItemRepository = (sql) => ({
  /** Returns `{ order }`, which is `gap` past the couple's highest, or null if the id is taken. */
  appendIfNew: (
    { id, coupleId, addedBy, category, text, done, version, createdAt },
    gap,
  ) => sql.row`
    INSERT INTO wish_items (id, couple_id, added_by, category, text, done, version, created_at, "order")
    VALUES (${id}, ${coupleId}, ${addedBy}, ${category}, ${text}, ${done}, ${version}, ${createdAt},
      (SELECT coalesce(max("order") + ${gap}, 0) FROM wish_items WHERE couple_id = ${coupleId}))
    ON CONFLICT DO NOTHING RETURNING "order"`,

  find: (id) => sql.row`SELECT * FROM wish_items WHERE id = ${id}`,

  lock: (id) => sql.row`SELECT * FROM wish_items WHERE id = ${id} FOR UPDATE`,

  update: (id, changes) => sql.update('wish_items', id, changes),

  delete: (id) => sql.rows`DELETE FROM wish_items WHERE id = ${id}`,

  shiftOrdersAfter: (coupleId, { order, id }, distance) => sql.rows`
    UPDATE wish_items SET "order" = "order" + ${distance}, version = version + 1
    WHERE couple_id = ${coupleId} AND ("order", id) > (${order}, ${id})`,

  listIds: (coupleId) =>
    sql.rows`SELECT id FROM wish_items WHERE couple_id = ${coupleId} ORDER BY "order", id`,

  listByIds: (ids) =>
    sql.rows`SELECT * FROM wish_items WHERE id = ANY(${ids}) ORDER BY "order", id`,

  listAll: (coupleId, { cursor, limit }) => sql.rows`
    SELECT * FROM wish_items
    WHERE couple_id = ${coupleId} AND ("order", id) > (${cursor.order}, ${cursor.id})
    ORDER BY "order", id LIMIT ${limit + 1}`,

  listOpen: (coupleId, { cursor, limit }) => sql.rows`
    SELECT * FROM wish_items
    WHERE couple_id = ${coupleId} AND NOT done AND ("order", id) > (${cursor.order}, ${cursor.id})
    ORDER BY "order", id LIMIT ${limit + 1}`,

  listDone: (coupleId, { cursor, limit }) => sql.rows`
    SELECT * FROM wish_items
    WHERE couple_id = ${coupleId} AND done AND (done_at, id) < (${cursor.at}, ${cursor.id})
    ORDER BY done_at DESC, id DESC LIMIT ${limit + 1}`,
});
