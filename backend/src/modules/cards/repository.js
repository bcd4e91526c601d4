export const createCardRepository = (sql) => ({
  addIfNew: (card) => sql.insertIfNew('cards', card),

  find: (id) => sql.row`SELECT * FROM cards WHERE id = ${id}`,

  update: (id, changes) => sql.update('cards', id, changes),

  /** Returns the card to the first caller only, and null to any other. */
  markNotified: (id) => sql.row`
    UPDATE cards SET is_notified = true WHERE id = ${id} AND NOT is_notified RETURNING *`,

  clearUndeliveredRecipients: (coupleId, instant) => sql.rows`
    UPDATE cards SET recipient_id = NULL
    WHERE couple_id = ${coupleId} AND deliver_at > ${instant} RETURNING id`,

  /** Reduces occasions that name `userId`'s birthday, or an event of theirs, to their kind. */
  clearOccasionsOf: (coupleId, userId) => sql.rows`
    UPDATE cards SET occasion = split_part(occasion, ':', 1), occasion_title = NULL
    WHERE couple_id = ${coupleId} AND (
      occasion = ${`birthday:${userId}`}
      OR occasion IN (SELECT 'event:' || id FROM events WHERE created_by = ${userId}))`,

  listDelivered: (coupleId, recipientId, instant, { cursor, limit }) => sql.rows`
    SELECT * FROM cards
    WHERE couple_id = ${coupleId} AND recipient_id = ${recipientId} AND deliver_at <= ${instant}
      AND (deliver_at, id) < (${cursor.at}, ${cursor.id})
    ORDER BY deliver_at DESC, id DESC LIMIT ${limit + 1}`,

  countUnread: (coupleId, recipientId, instant) => sql.row`
    SELECT count(*) AS unread_count FROM cards
    WHERE couple_id = ${coupleId} AND recipient_id = ${recipientId} AND deliver_at <= ${instant}
      AND read_at IS NULL`,

  listSent: (coupleId, senderId, { cursor, limit }) => sql.rows`
    SELECT * FROM cards
    WHERE couple_id = ${coupleId} AND sender_id = ${senderId}
      AND (sent_at, id) < (${cursor.at}, ${cursor.id})
    ORDER BY sent_at DESC, id DESC LIMIT ${limit + 1}`,
});
