import { addCalendarMonths } from '@kissmile/core';

/** The recap is refetched when one of these changes. */
export const RECAP_SOURCE_RESOURCES = ['tasks', 'wish-items', 'cards'];

/** `period` is YYYY-MM or YYYY. */
export const createRecapQuery = (api, period, timeZone) => ({
  queryKey: ['recap', period, timeZone],
  queryFn: () => api.get('/recap', { period, timeZone }),
});

export const isYear = (period) => period.length === 4;

export const shiftPeriod = (period, offset) =>
  isYear(period)
    ? String(Number(period) + offset)
    : addCalendarMonths(`${period}-01`, offset).slice(0, 7);

export const countActivities = ({ rides, errands, wishes, cards }) =>
  rides + errands + wishes + cards;
