import { pagedQuery } from '../../../services/pages.js';

const MEDALS_KEY = ['rewards', 'medals'];

export const createMedalsQuery = (api) => ({
  queryKey: MEDALS_KEY,
  queryFn: async () => (await api.get('/medals')).items,
});

export const createCoinsQuery = (api) =>
  pagedQuery(['rewards', 'coins'], (page) => api.get('/coins', page));

export const createCelebratedWrite = (celebratedCodes) => ({
  kind: 'medals.celebrated',
  lanes: ['medals'],
  request: { method: 'PATCH', url: '/medals', data: { celebratedCodes } },
  isQuiet: true,
  isRepeatable: true,
});

export function applyUnsentMedalWrites(medals, waitingWrites) {
  const codes = waitingWrites
    .filter(({ kind }) => kind === 'medals.celebrated')
    .flatMap(({ request }) => request.data.celebratedCodes);
  return medals.map((medal) =>
    codes.includes(medal.code) ? { ...medal, isCelebrated: true } : medal,
  );
}

export const rewardOutcomes = {
  async 'medals.celebrated'(cache, response, entry) {
    await cache.put(MEDALS_KEY, (medals) => medals && applyUnsentMedalWrites(medals, [entry]));
    cache.scheduleRefresh('rewards');
  },
};
