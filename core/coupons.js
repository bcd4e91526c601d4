import { LIMITS } from './limits.js';
import { normalizeDigits, parsePositiveInteger } from './text.js';

export const DEFAULT_COUPON_EMOJI = '💝';

/** The state in which each action leaves an owed redemption. */
export const REDEMPTION_STATE_BY_ACTION = { give: 'given', cancel: 'cancelled' };

/** Returns `text` as a whole price within the limit, or null. It may have a thousands separator. */
export function parseCouponPrice(text) {
  const digits = normalizeDigits(text).replace(/^([1-9])[\s,.'’](\d{3})$/, '$1$2');
  return parsePositiveInteger(digits, LIMITS.maxCouponPrice);
}
