import { SECOND_MS } from '@kissmile/core';
import { useEffect, useState } from 'react';

/**
 * Returns the time, updated whenever the clock enters a new period of `periodMs`. It polls every
 * second, so that a return from the background or a clock change shows at once.
 */
export function useNow(periodMs) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const getPeriodIndex = () => Math.floor(Date.now() / periodMs);
    let periodIndex = getPeriodIndex();
    const timer = setInterval(() => {
      if (getPeriodIndex() === periodIndex) return;
      periodIndex = getPeriodIndex();
      setNow(Date.now());
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [periodMs]);
  return now;
}
