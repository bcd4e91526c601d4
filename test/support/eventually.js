import pRetry from 'p-retry';

/** Repeats an assertion until it holds. It counts tries, because tests move the clock. */
export const eventually = (assertion) =>
  pRetry(assertion, { retries: 1500, factor: 1, minTimeout: 20 });
