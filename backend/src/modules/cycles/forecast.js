import { getForecast, getWallClock, listPeriods } from '@kissmile/core';
import { now } from '../../support/clock.js';

export const getOwnerToday = (owner) => getWallClock(now(), owner.timeZone).date;

export async function loadForecast(db, owner) {
  const periods = listPeriods(await db.cycleDays.listFlowDays(owner.id));
  return getForecast(periods, getOwnerToday(owner));
}
