import { HOUR_MS, MINUTE_MS } from './time.js';

export const NUDGE_KINDS = ['outside', 'running_late', 'thinking_of_you', 'heading_to_shop'];

/** Each key is one of a user's `notificationSwitches`, and lists the kinds that it controls. */
const KINDS_BY_SWITCH = {
  pickups: [
    'pickup_requested',
    'pickup_edited',
    'pickup_accepted',
    'pickup_declined',
    'pickup_due',
    'pickup_started',
    'pickup_almost_there',
    'pickup_arrived',
    'pickup_completed',
    'pickup_cancelled',
  ],
  shopping: [
    'shopping_requested',
    'shopping_edited',
    'shopping_accepted',
    'shopping_declined',
    'shopping_bought',
    'shopping_cancelled',
  ],
  wishList: ['wish_done'],
  cards: ['card_thanks', 'card_bottle', 'card_holiday'],
  coupons: ['coupon_offered', 'coupon_redeemed', 'coupon_given', 'coupon_cancelled'],
  nudges: NUDGE_KINDS,
  calendar: ['event_created', 'event_updated', 'event_skipped', 'event_deleted'],
  eventReminders: ['event_reminder'],
  cycleReminders: ['cycle_reminder'],
};

export const NOTIFICATION_SWITCHES = Object.keys(KINDS_BY_SWITCH);
export const NOTIFICATION_KINDS = Object.values(KINDS_BY_SWITCH).flat();

/** Returns the state of every switch. One that `user` has never set is on. */
export const getNotificationSwitches = (user) =>
  Object.fromEntries(
    NOTIFICATION_SWITCHES.map((name) => [name, user.notificationSwitches?.[name] ?? true]),
  );

export function isNotificationEnabled(user, kind) {
  const switchName = NOTIFICATION_SWITCHES.find((name) => KINDS_BY_SWITCH[name].includes(kind));
  return getNotificationSwitches(user)[switchName];
}

// These kinds describe the present moment, and would mislead if they were shown later.
const TIME_TO_LIVE_MS_BY_KIND = {
  pickup_almost_there: 10 * MINUTE_MS,
  pickup_due: 30 * MINUTE_MS,
  outside: HOUR_MS,
  running_late: HOUR_MS,
  heading_to_shop: HOUR_MS,
};

/** Returns the time in ms from which a notification is only listed, or Infinity if there is none. */
export const getNotificationExpiryMs = ({ kind, createdAt }) =>
  Date.parse(createdAt) + (TIME_TO_LIVE_MS_BY_KIND[kind] ?? Infinity);

/** The WebSocket close code with which the server says that the token is no longer good. */
export const LIVE_SIGNED_OUT = 4401;
/** Like `LIVE_SIGNED_OUT`, when there is no account left to keep unsent writes for. */
export const LIVE_ACCOUNT_DELETED = 4410;
