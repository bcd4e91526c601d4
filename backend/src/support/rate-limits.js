import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@kissmile/core';
import { RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from './refusal.js';
import { digest } from './secrets.js';

export function createRateLimits(store, settings) {
  const limiters = [];

  function createRateLimit(code, limit, periodMs) {
    const limiter = store.createLimiter({
      keyPrefix: code,
      points: limit,
      duration: periodMs / SECOND_MS,
    });
    limiters.push(limiter);
    // Subjects are addresses, so only their hashes are stored.
    return (subject) => ({
      refund: () => limiter.reward(digest(subject)),
      spend: () =>
        limiter.consume(digest(subject)).catch((rejection) => {
          if (!(rejection instanceof RateLimiterRes)) throw rejection;
          const retryAfterS = Math.ceil(rejection.msBeforeNext / SECOND_MS);
          throw new Refusal(429, code, {
            limit,
            retryAfterS,
            minutes: Math.ceil(retryAfterS / 60),
          });
        }),
    });
  }

  return {
    codesPerAddress: createRateLimit(
      'too_many_codes',
      settings.CODES_PER_ADDRESS_15_MINUTES,
      15 * MINUTE_MS,
    ),
    dailyCodesPerAddress: createRateLimit(
      'too_many_codes_today',
      settings.CODES_PER_ADDRESS_DAY,
      DAY_MS,
    ),
    codesPerIp: createRateLimit('too_many_codes_here', settings.CODES_PER_IP_HOUR, HOUR_MS),
    invitesPerAccount: createRateLimit(
      'too_many_wrong_invites',
      settings.WRONG_INVITES_PER_ACCOUNT_HOUR,
      HOUR_MS,
    ),
    invitesPerIp: createRateLimit(
      'too_many_wrong_invites_here',
      settings.WRONG_INVITES_PER_IP_HOUR,
      HOUR_MS,
    ),
    nudgesPerPerson: createRateLimit('too_many_nudges', settings.NUDGES_PER_PERSON_HOUR, HOUR_MS),
    photosPerPerson: createRateLimit('too_many_photos', settings.PHOTOS_PER_PERSON_HOUR, HOUR_MS),

    async deleteCounters(subjects) {
      for (const limiter of limiters)
        await Promise.all(subjects.map((subject) => limiter.delete(digest(subject))));
    },
  };
}

/** Spends from each allowance in turn, and returns a function that gives it all back. */
export async function spend(...allowances) {
  for (const allowance of allowances) await allowance.spend();
  return () => Promise.all(allowances.map((allowance) => allowance.refund()));
}
