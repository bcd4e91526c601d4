export const createPhotoRepository = (sql) => ({
  addIfNew: (photo) => sql.insertIfNew('photos', photo),

  find: (id) => sql.row`SELECT * FROM photos WHERE id = ${id}`,

  listAttachedIds: (coupleId) =>
    sql.rows`SELECT id FROM photos WHERE couple_id = ${coupleId} AND expires_at IS NULL`,

  /** Returns null unless `uploaderId` uploaded the photo and no task references it yet. */
  markAttached: (id, coupleId, uploaderId) => sql.row`
    UPDATE photos SET expires_at = NULL
    WHERE id = ${id} AND couple_id = ${coupleId} AND uploader_id = ${uploaderId}
      AND expires_at IS NOT NULL
    RETURNING id`,

  extendExpiry: (id, expiresAt) => sql.rows`
    UPDATE photos SET expires_at = ${expiresAt} WHERE id = ${id} AND expires_at IS NOT NULL`,

  delete: (id) => sql.rows`DELETE FROM photos WHERE id = ${id}`,

  deleteExpired: (instant) => sql.rows`DELETE FROM photos WHERE expires_at < ${instant}`,
});
