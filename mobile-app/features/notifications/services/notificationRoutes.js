/** Returns the `{ name, params }` of the screen that `notification` is about, or null. */
export function getNotificationRoute({ kind, taskId, refId, date }) {
  if (taskId) return { name: 'Task', params: { id: taskId } };
  if (kind === 'wish_done') return { name: 'WishList', params: { filter: 'done' } };
  if (kind === 'heading_to_shop') return { name: 'WishList', params: { shouldFocusInput: true } };
  if (kind === 'cycle_reminder') return { name: 'Period', params: { ownerId: refId } };
  if (kind === 'coupon_redeemed') return { name: 'Coupons', params: { tab: 'fromMe' } };
  if (kind.startsWith('coupon_')) return { name: 'Coupons' };
  if (kind === 'event_deleted') return { name: 'Calendar' };
  if (refId && kind.startsWith('event_')) return { name: 'Event', params: { id: refId, date } };
  if (refId && kind.startsWith('card_')) return { name: 'Card', params: { id: refId } };
  return null;
}
