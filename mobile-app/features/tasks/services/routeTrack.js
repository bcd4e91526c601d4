import { pathMetres } from '@kissmile/core';

// The native map rebuilds the whole line at each change.
const MOST_DRAWN = 1000;

/** A ride's route: exact in `distanceM` and `count`, with `points` thinned out for drawing. */
export const EMPTY_TRACK = { points: [], count: 0, nextSeq: 0, lastPointAt: null, distanceM: 0 };

export const trackKey = (taskId) => ['routes', taskId];

/** Appends the points that come after the track's last one. */
export function extendTrack(track, candidates) {
  let { nextSeq, lastPointAt } = track;
  const added = [];
  for (const { seq, lat, lng, t } of candidates) {
    if (seq < nextSeq) continue;
    added.push({ seq, lat, lng });
    nextSeq = seq + 1;
    lastPointAt = t;
  }
  if (added.length === 0) return track;

  // The stride only ever doubles, so thinning again needs no point that was dropped before.
  const stride = 2 ** Math.max(0, Math.ceil(Math.log2(nextSeq / (MOST_DRAWN - 2))));
  const isDrawn = ({ seq }, index) => index === 0 || seq % stride === 0 || seq === nextSeq - 1;
  return {
    points: [...track.points, ...added].filter(isDrawn),
    count: track.count + added.length,
    nextSeq,
    lastPointAt,
    distanceM: track.distanceM + pathMetres([...track.points.slice(-1), ...added]),
  };
}

export function withUnsentPoints(track = EMPTY_TRACK, taskId, waiting) {
  const batches = waiting.filter(({ kind, rowId }) => kind === 'route.points' && rowId === taskId);
  return extendTrack(
    track,
    batches.flatMap(({ request }) => request.data.points),
  );
}

async function fetchRest(api, taskId, known) {
  let track = known;
  let page;
  do {
    page = await api.get(`/routes/${taskId}/points`, { after: track.nextSeq - 1 });
    track = extendTrack(track, page.items);
  } while (page.nextCursor);
  const hasMissedEarlierPoints = track.count < page.pointCount && known !== EMPTY_TRACK;
  return hasMissedEarlierPoints ? fetchRest(api, taskId, EMPTY_TRACK) : track;
}

/** Fetches only the points that the cached track lacks. */
export const trackQuery = (api, taskId) => ({
  queryKey: trackKey(taskId),
  queryFn: ({ client, queryKey }) =>
    fetchRest(api, taskId, client.getQueryData(queryKey) ?? EMPTY_TRACK),
});
