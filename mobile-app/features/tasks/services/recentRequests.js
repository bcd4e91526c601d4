import { getItemKey, millisBetween } from '@kissmile/core';

const MAX_RECENT_REQUESTS = 10;

/** Returns the latest of `tasks` for each distinct `getLabel(task)`, newest first. */
export function selectRecentRequests(tasks, getLabel) {
  const newestFirst = [...tasks].sort((a, b) => millisBetween(a.createdAt, b.createdAt));
  const tasksByLabel = new Map();
  for (const task of newestFirst) {
    const labelKey = getItemKey(getLabel(task));
    if (!tasksByLabel.has(labelKey)) tasksByLabel.set(labelKey, task);
  }
  return [...tasksByLabel.values()].slice(0, MAX_RECENT_REQUESTS);
}
