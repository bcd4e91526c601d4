export const createItemCategoryRepository = (sql) => ({
  upsert: ({ id, coupleId, chosenBy, itemKey, category, chosenAt }) => sql.execute`
    INSERT INTO item_categories (id, couple_id, chosen_by, item_key, category, chosen_at)
    VALUES (${id}, ${coupleId}, ${chosenBy}, ${itemKey}, ${category}, ${chosenAt})
    ON CONFLICT (id) DO UPDATE SET (chosen_by, category, chosen_at) =
      (excluded.chosen_by, excluded.category, excluded.chosen_at)`,

  find: (id) => sql.row`SELECT * FROM item_categories WHERE id = ${id}`,

  deleteByCouple: (coupleId) =>
    sql.bulkRows`DELETE FROM item_categories WHERE couple_id = ${coupleId}`,

  list: (coupleId, { cursor, limit }) => sql.rows`
    SELECT * FROM item_categories
    WHERE couple_id = ${coupleId} AND (chosen_at, id) < (${cursor.at}, ${cursor.id})
    ORDER BY chosen_at DESC, id DESC LIMIT ${limit + 1}`,
});
