export const NUDGE_KINDS = ['outside', 'running_late', 'thinking_of_you', 'heading_to_shop'];

export const NOTIFICATION_KINDS = [
  'pickup_requested',
  'pickup_edited',
  'pickup_accepted',
  'pickup_declined',
  'pickup_started',
  'pickup_arrived',
  'pickup_completed',
  'pickup_cancelled',
  'shopping_requested',
  'shopping_edited',
  'shopping_accepted',
  'shopping_declined',
  'shopping_bought',
  'shopping_cancelled',
  'wish_done',
  'card_thanks',
  'card_bottle',
  'card_holiday',
  'event_created',
  'event_updated',
  'event_skipped',
  'event_deleted',
  'event_reminder',
  ...NUDGE_KINDS,
];

/** The WebSocket close code with which the server says that the token is no longer good. */
export const LIVE_SIGNED_OUT = 4401;
