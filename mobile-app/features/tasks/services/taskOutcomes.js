import { isOpen } from '@kissmile/core';
import { prependToPages } from '../../../services/pages.js';
import { EMPTY_TRACK, extendTrack, trackKey } from './routeTrack.js';
import { cachedTask, ENDED_KEY, OPEN_KEY, taskKey } from './taskQueries.js';

async function rememberTask(cache, answer) {
  // The answer to a replay is as old as the first try, and the cache may know better by now.
  const known = cachedTask(cache.client, answer.id);
  const task = known?.version > answer.version ? known : answer;
  const without = (tasks) => tasks.filter(({ id }) => id !== task.id);

  await Promise.all([
    cache.put(taskKey(task.id), task),
    cache.put(
      OPEN_KEY,
      (open) => open && (isOpen(task) ? [task, ...without(open)] : without(open)),
    ),
    cache.put(ENDED_KEY, (ended) =>
      ended && !isOpen(task) ? prependToPages(ended, task) : undefined,
    ),
  ]);
  cache.scheduleRefresh('tasks');
  if (task.coins > 0) ['me', 'rewards'].forEach(cache.scheduleRefresh);
}

async function rememberPoints(cache, { state, recorderId }, { rowId, request: { data } }) {
  await cache.put(trackKey(rowId), (track = EMPTY_TRACK) =>
    data.points[0].seq <= track.nextSeq ? extendTrack(track, data.points) : undefined,
  );
  cache.scheduleRefresh('routes');
  // In the background, this answer is the only word that recording should stop.
  if (!isOpen({ state }) || recorderId !== data.recorderId) await cache.refresh('tasks');
}

export const taskOutcomes = {
  'task.request': rememberTask,
  'task.step': rememberTask,
  'task.seen': rememberTask,
  'route.points': rememberPoints,
};
