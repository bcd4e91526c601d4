export const createRewardRepository = (sql) => ({
  addEntry: (entry) => sql.insert('coin_entries', entry),

  listEntries: (userId, { cursor, limit }) => sql.rows`
    SELECT * FROM coin_entries WHERE user_id = ${userId} AND (at, id) < (${cursor.at}, ${cursor.id})
    ORDER BY at DESC, id DESC LIMIT ${limit + 1}`,

  findBalance: (userId) => sql.row`SELECT balance FROM coin_balances WHERE user_id = ${userId}`,

  addMedal: (medal) => sql.insert('medals', medal),

  listMedals: (userId) => sql.rows`SELECT * FROM medals WHERE user_id = ${userId}`,

  markCelebrated: (userId, codes) => sql.rows`
    UPDATE medals SET is_celebrated = true WHERE user_id = ${userId} AND code = ANY(${codes})`,

  findTotals: (userId) => sql.row`SELECT * FROM ride_totals WHERE user_id = ${userId}`,

  saveTotals: (userId, { rides, distanceM, nightRides, rainRides }) => sql.rows`
    INSERT INTO ride_totals (user_id, rides, distance_m, night_rides, rain_rides)
    VALUES (${userId}, ${rides}, ${distanceM}, ${nightRides}, ${rainRides})
    ON CONFLICT (user_id) DO UPDATE SET (rides, distance_m, night_rides, rain_rides) =
      (excluded.rides, excluded.distance_m, excluded.night_rides, excluded.rain_rides)`,
});
