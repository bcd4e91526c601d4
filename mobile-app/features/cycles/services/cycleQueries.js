import { fetchAllPages } from '../../../services/pages.js';

const EMPTY_LOG = { version: 0, days: [] };

export const getCycleLogKey = (ownerId) => ['cycle-days', ownerId];

// The screens need none of these ids, and they would double the stored size of a long log.
const omitIds = ({ id, coupleId, ownerId, ...day }) => day;

/** Keeps the newer copy of each date, because the response to a replay may be outdated. */
function mergeDays(days, changedDays) {
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  for (const day of changedDays) {
    const isOutdated = daysByDate.get(day.date)?.version > day.version;
    if (!isOutdated) daysByDate.set(day.date, omitIds(day));
  }
  return [...daysByDate.values()];
}

/** Fetches only the days that have changed since `knownLog`, unless a day has been cleared. */
async function fetchLog(api, ownerId, knownLog) {
  let firstPage;
  const changedDays = await fetchAllPages(async (page) => {
    const response = await api.get('/cycle-days', {
      ...page,
      ownerId,
      changedAfter: knownLog.version,
      withForecast: false,
    });
    firstPage ??= response;
    return response;
  });
  const days = mergeDays(knownLog.days, changedDays);
  // A lower version means that the server has been restored from a backup.
  const isConsistent = days.length === firstPage.dayCount && firstPage.version >= knownLog.version;
  if (isConsistent || knownLog === EMPTY_LOG) return { version: firstPage.version, days };
  return fetchLog(api, ownerId, EMPTY_LOG);
}

/** A whole log as `{ version, days }`, so that any month and the forecast work offline. */
export const createCycleLogQuery = (api, ownerId) => ({
  queryKey: getCycleLogKey(ownerId),
  meta: { isEssential: true },
  queryFn: ({ client, queryKey }) =>
    fetchLog(api, ownerId, client.getQueryData(queryKey) ?? EMPTY_LOG),
});

async function updateCachedDays(cache, { ownerId }, updateDays) {
  await cache.put(getCycleLogKey(ownerId), (log) => log && { ...log, days: updateDays(log.days) });
  cache.scheduleRefresh('cycle-days');
}

export const cycleOutcomes = {
  'cycle.log': (cache, savedDay, entry) =>
    updateCachedDays(cache, entry, (days) => mergeDays(days, [savedDay])),
  'cycle.review': (cache, response, entry) =>
    updateCachedDays(cache, entry, (days) =>
      days.map((day) => (day.date === entry.rowId ? { ...day, ...entry.request.data } : day)),
    ),
  'cycle.clear': (cache, response, entry) =>
    updateCachedDays(cache, entry, (days) => days.filter(({ date }) => date !== entry.rowId)),
};
