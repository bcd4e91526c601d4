import { isOpen, isUnderway, millisBetween } from '@kissmile/core';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import {
  useAccount,
  useWaitingWrites,
  useWaitingWritesOfKind,
} from '../../../context/AccountContext.jsx';
import { itemsOf } from '../../../services/pages.js';
import {
  endedTasksQuery,
  openTasksQuery,
  taskQuery,
  applyUnsentTaskWrites,
} from '../services/index.js';

const getDueTime = (task) => task.wantedAt ?? task.createdAt;

// Pick-ups have a deadline, so they sort before shopping requests.
const compareUrgency = (a, b) =>
  isUnderway(b) - isUnderway(a) ||
  (b.kind === 'pickup') - (a.kind === 'pickup') ||
  millisBetween(getDueTime(b), getDueTime(a));

/** The tasks that the server has as open, with this phone's unsent writes laid over them. */
function useCurrentTasks() {
  const query = useQuery(openTasksQuery(useAccount().api));
  const waitingWrites = useWaitingWritesOfKind('task.', 'route.');
  return { query, tasks: applyUnsentTaskWrites(query.data ?? [], waitingWrites) };
}

/** A task ended here counts as open until the partner can know of it. */
export function useOpenTasks() {
  const { query, tasks } = useCurrentTasks();
  const open = tasks.filter((task) => isOpen(task) || task.hasUnsentStep);
  return { query, tasks: open.sort(compareUrgency) };
}

export function useEndedTasks() {
  const query = useInfiniteQuery({
    ...endedTasksQuery(useAccount().api),
    subscribed: useIsFocused(),
  });
  const endedHere = useCurrentTasks().tasks.filter((task) => !isOpen(task));
  const byId = new Map(
    [...endedHere, ...(itemsOf(query.data) ?? [])].map((task) => [task.id, task]),
  );
  return { query, tasks: [...byId.values()] };
}

export function useTask(id) {
  const { api, cache } = useAccount();
  const waiting = useWaitingWrites(({ rowId }) => rowId === id);
  const isUnsent = waiting.some(({ kind }) => kind === 'task.request');
  const query = useQuery({ ...taskQuery(api, cache.client, id), enabled: !isUnsent });
  const [task] = applyUnsentTaskWrites(query.data ? [query.data] : [], waiting);
  return { task, query: { data: task, error: query.error, refetch: query.refetch } };
}
