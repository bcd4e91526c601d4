/** Returns the `{ name, params }` of the screen that `notification` is about, or null. */
export function getNotificationRoute({ kind, taskId }) {
  if (taskId) return { name: 'Task', params: { id: taskId } };
  if (kind === 'wish_done') return { name: 'WishList', params: { filter: 'done' } };
  if (kind === 'heading_to_shop') return { name: 'WishList', params: { shouldFocusInput: true } };
  return null;
}
