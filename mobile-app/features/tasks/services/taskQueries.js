import { LIMITS } from '@kissmile/core';
import { itemsOf, pagedQuery } from '../../../services/queryCache.js';

export const OPEN_KEY = ['tasks', 'open'];
export const ENDED_KEY = ['tasks', 'ended'];
export const taskKey = (id) => ['tasks', 'one', id];

export const cachedTasks = (client) => [
  ...(client.getQueryData(OPEN_KEY) ?? []),
  ...(itemsOf(client.getQueryData(ENDED_KEY)) ?? []),
];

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

export const openTasksQuery = (api) => ({
  queryKey: OPEN_KEY,
  meta: { isEssential: true },
  async queryFn({ client }) {
    const tasks = [];
    let cursor;
    do {
      const page = await fetchTasks(api, client, {
        status: 'open',
        limit: LIMITS.maxPageSize,
        cursor,
      });
      tasks.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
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
