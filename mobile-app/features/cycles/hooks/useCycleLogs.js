import { getForecast, getWallClock, isKnownTimeZone, listPeriods, MINUTE_MS } from '@kissmile/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount, useWaitingWritesOfKind } from '../../../context/AccountContext.jsx';
import { useLocale } from '../../../context/LocaleContext.jsx';
import { useNow } from '../../../hooks/useNow.js';
import { useMe } from '../../profile/index.js';
import { applyUnsentCycleWrites, createCycleLogQuery } from '../services/index.js';
import { findCurrentPeriod } from '../services/periodProgress.js';

export function useCycleLogQueries() {
  const { api } = useAccount();
  const { user, partner } = useMe();
  return {
    ownQuery: useQuery(createCycleLogQuery(api, user.id)),
    partnerQuery: useQuery({
      ...createCycleLogQuery(api, partner.id),
      enabled: Boolean(partner.partnerCanViewCycle),
    }),
  };
}

function useCycleLog(query, ownerId, timeZone) {
  const waitingWrites = useWaitingWritesOfKind('cycle.');
  const today = getWallClock(useNow(MINUTE_MS), timeZone).date;
  const contents = useMemo(() => {
    const days = applyUnsentCycleWrites(query.data?.days ?? [], ownerId, waitingWrites);
    const periods = listPeriods(days);
    const daysByDate = new Map(days.map((day) => [day.date, day]));
    const forecast = getForecast(periods, today);
    const currentPeriod = findCurrentPeriod({ days, periods, forecast, today });
    return { days, daysByDate, periods, forecast, currentPeriod };
  }, [query.data, ownerId, waitingWrites, today]);
  return { ...contents, query, ownerId, today };
}

/** Returns both logs, each with its owner's `today` and what the user may do with it. */
export function useCycleLogs() {
  const { user, partner } = useMe();
  const { timeZone } = useLocale();
  const { ownQuery, partnerQuery } = useCycleLogQueries();
  const partnerTimeZone = isKnownTimeZone(partner.timeZone) ? partner.timeZone : timeZone;
  return {
    ownLog: {
      ...useCycleLog(ownQuery, user.id, timeZone),
      isOwn: true,
      canView: true,
      canLog: true,
    },
    partnerLog: {
      ...useCycleLog(partnerQuery, partner.id, partnerTimeZone),
      isOwn: false,
      canView: partner.partnerCanViewCycle,
      canLog: partner.partnerCanViewCycle && user.proxyMode,
    },
  };
}
