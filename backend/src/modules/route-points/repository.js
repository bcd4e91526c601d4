export const createRoutePointRepository = (sql) => ({
  add: (taskId, points) => sql.rows`
    INSERT INTO route_points (task_id, seq, lat, lng, t, accuracy_m)
    SELECT ${taskId}, * FROM json_to_recordset(${JSON.stringify(points)})
      AS point (seq integer, lat float8, lng float8, t timestamptz, "accuracyM" float8)`,

  deleteRecordedBy: (helperId) => sql.bulkRows`
    DELETE FROM route_points WHERE task_id IN (SELECT id FROM tasks WHERE helper_id = ${helperId})`,

  listAfter: (taskId, seq, limit) => sql.rows`
    SELECT seq, lat, lng, t, accuracy_m FROM route_points
    WHERE task_id = ${taskId} AND seq > ${seq} ORDER BY seq LIMIT ${limit + 1}`,

  /** The points from `firstSeq` to `lastSeq`, with the nearest stored one on either side. */
  listAround: (taskId, firstSeq, lastSeq) => sql.rows`
    (SELECT seq, lat, lng FROM route_points
      WHERE task_id = ${taskId} AND seq < ${firstSeq} ORDER BY seq DESC LIMIT 1)
    UNION ALL
    (SELECT seq, lat, lng FROM route_points
      WHERE task_id = ${taskId} AND seq BETWEEN ${firstSeq} AND ${lastSeq})
    UNION ALL
    (SELECT seq, lat, lng FROM route_points
      WHERE task_id = ${taskId} AND seq > ${lastSeq} ORDER BY seq LIMIT 1)
    ORDER BY seq`,
});
