import { getForecast, listPeriods } from '@kissmile/core';
import { getToday } from '../../support/clock.js';

export async function loadForecast(db, owner) {
  const periods = listPeriods(await db.cycleDays.listFlowDays(owner.id));
  return getForecast(periods, getToday(owner.timeZone));
}
