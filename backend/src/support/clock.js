import { getWallClock, toInstant } from '@kissmile/core';

export const fromNow = (millis) => toInstant(Date.now() + millis);
export const now = () => fromNow(0);
export const getToday = (timeZone) => getWallClock(Date.now(), timeZone).date;
