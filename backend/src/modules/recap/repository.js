/**
 * Each method groups rows into the intervals between `boundaries`, a sorted array of instants.
 * `bucketNumber` counts those intervals from 1.
 */
export const createRecapRepository = (sql) => ({
  // Each ride is rounded as the API rounds it, so that the sum equals the history's.
  sumTasks: (couple, boundaries) => sql.rows`
    SELECT width_bucket(ended_at, ${boundaries}::timestamptz[]) AS bucket_number,
      count(*) FILTER (WHERE state = 'completed') AS rides,
      coalesce(sum(floor(distance_m + 0.5)) FILTER (WHERE state = 'completed'), 0) AS distance_m,
      count(*) FILTER (WHERE state = 'bought') AS errands
    FROM tasks
    WHERE couple_id = ${couple.id} AND ended_at >= ${boundaries[0]} AND ended_at < ${boundaries.at(-1)}
    GROUP BY 1`,

  sumWishItems: (couple, boundaries) => sql.rows`
    SELECT width_bucket(done_at, ${boundaries}::timestamptz[]) AS bucket_number, count(*) AS wishes
    FROM wish_items
    WHERE couple_id = ${couple.id} AND done AND done_by <> added_by
      AND done_at >= ${boundaries[0]} AND done_at < ${boundaries.at(-1)}
    GROUP BY 1`,

  sumCards: (couple, boundaries, deliveredBy) => sql.rows`
    SELECT width_bucket(deliver_at, ${boundaries}::timestamptz[]) AS bucket_number, count(*) AS cards
    FROM cards
    WHERE couple_id = ${couple.id} AND recipient_id = ANY(${couple.memberIds})
      AND deliver_at >= ${boundaries[0]} AND deliver_at < ${boundaries.at(-1)}
      AND deliver_at <= ${deliveredBy}
    GROUP BY 1`,

  // Entries from before the pairing were earned in an earlier couple.
  sumEarnedCoins: (couple, boundaries) => sql.rows`
    SELECT width_bucket(at, ${boundaries}::timestamptz[]) AS bucket_number, sum(amount) AS coins
    FROM coin_entries
    WHERE user_id = ANY(${couple.memberIds}) AND reason IN ('pickup', 'shopping', 'medal')
      AND at >= ${boundaries[0]} AND at < ${boundaries.at(-1)} AND at >= ${couple.pairedAt}
    GROUP BY 1`,
});
