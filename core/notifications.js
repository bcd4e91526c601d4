export const NUDGE_KINDS = ['outside', 'running_late', 'thinking_of_you'];

export const NOTIFICATION_KINDS = [
  'pickup_requested',
  'pickup_edited',
  'pickup_accepted',
  'pickup_declined',
  'pickup_started',
  'pickup_arrived',
  'pickup_completed',
  'pickup_cancelled',
  ...NUDGE_KINDS,
];

/** The WebSocket close code with which the server says that the token is no longer good. */
export const LIVE_SIGNED_OUT = 4401;
