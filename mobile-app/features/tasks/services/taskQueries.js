import { fetchAllPages, itemsOf, pagedQuery } from '../../../services/pages.js';

export const OPEN_KEY = ['tasks', 'open'];
export const ENDED_KEY = ['tasks', 'ended'];
export const taskKey = (id) => ['tasks', 'one', id];

export const cachedTasks = (client) => [
  ...(client.getQueryData(OPEN_KEY) ?? []),
  ...(itemsOf(client.getQueryData(ENDED_KEY)) ?? []),
];

export const getOpenTaskPhotoIds = (client) =>
  (client.getQueryData(OPEN_KEY) ?? []).map(({ photoId }) => photoId).filter(Boolean);

/** The newest copy of a task that any query holds. */
export function cachedTask(client, id) {
  return [client.getQueryData(taskKey(id)), ...cachedTasks(client)]
    .filter((task) => task?.id === id)
    .sort((a, b) => b.version - a.version)[0];
}

async function fetchTasks(api, client, params) {
  const page = await api.get('/tasks', params);
  // A task opened earlier must not look older than its card when it is opened again offline.
  for (const task of page.items) {
    client.setQueryData(taskKey(task.id), (opened) =>
      opened?.version < task.version ? task : undefined,
    );
  }
  return page;
}

/** Moves tasks that have left the open list into the cached history, so both are right offline. */
async function fetchNewlyEnded(api, { client, signal }, open) {
  const history = client.getQueryCache().find({ queryKey: ENDED_KEY });
  const openIds = new Set(open.map(({ id }) => id));
  const hasAnyEnded = client.getQueryData(OPEN_KEY)?.some(({ id }) => !openIds.has(id));
  if (history?.isActive() || (history?.state.data && !hasAnyEnded)) return;
  const page = await fetchTasks(api, client, { status: 'ended' });
  if (!signal.aborted) client.setQueryData(ENDED_KEY, { pages: [page], pageParams: [null] });
}

export const openTasksQuery = (api) => ({
  queryKey: OPEN_KEY,
  meta: { isEssential: true },
  async queryFn({ client, signal }) {
    const tasks = await fetchAllPages((page) =>
      fetchTasks(api, client, { ...page, status: 'open' }),
    );
    await fetchNewlyEnded(api, { client, signal }, tasks);
    return tasks;
  },
});

export const endedTasksQuery = (api) =>
  pagedQuery(ENDED_KEY, (page, client) => fetchTasks(api, client, { ...page, status: 'ended' }));

export const taskQuery = (api, client, id) => ({
  queryKey: taskKey(id),
  queryFn: () => api.get(`/tasks/${id}`),
  initialData: () => cachedTask(client, id),
  initialDataUpdatedAt: 0,
});
