import { t } from '../../../i18n/index.js';

export const ME_KEY = ['me'];

export const meQuery = (api) => ({
  queryKey: ME_KEY,
  queryFn: () => api.get('/me'),
  meta: { isEssential: true },
});

export const profileWrite = (changes, { isQuiet = false } = {}) => ({
  kind: 'profile.change',
  lanes: ['profile'],
  request: { method: 'PATCH', url: '/me', data: changes },
  typed: changes.nickname && { text: changes.nickname },
  isQuiet,
});

export const profileOutcomes = {
  // A replayed answer may predate a pairing, so only the fields that were sent are taken from it.
  async 'profile.change'(cache, answer, entry) {
    await cache.put(ME_KEY, (me) => (me ? withUnsentProfile(me, [entry]) : answer));
    cache.refresh('me');
  },
};

export function withUnsentProfile(me, waiting) {
  const changes = waiting
    .filter(({ kind }) => kind === 'profile.change')
    .map(({ request }) => request.data);
  return changes.length > 0 ? { ...me, user: Object.assign({}, me.user, ...changes) } : me;
}

export const nameOf = (person, couple) =>
  couple?.petNames[person?.id] || person?.nickname || t('common.yourPartner');
