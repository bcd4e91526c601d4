import { mergeProfileChanges, mergeThemeChanges } from '@kissmile/core';
import { t } from '../../../i18n/index.js';

export const ME_KEY = ['me'];

export const meQuery = (api) => ({
  queryKey: ME_KEY,
  queryFn: () => api.get('/me'),
  meta: { isEssential: true },
});

const omitBalance = ({ coinBalance, ...person }) => person;

/** `meQuery` without the coin balances, so that its observers do not rerun for every coin. */
export const createProfilesQuery = (api) => ({ ...meQuery(api), select: selectProfiles });

function selectProfiles(me) {
  return { ...me, user: omitBalance(me.user), partner: me.partner && omitBalance(me.partner) };
}

export const profileWrite = (changes, { isQuiet = false } = {}) => ({
  kind: 'profile.change',
  lanes: ['profile'],
  request: { method: 'PATCH', url: '/me', data: changes },
  typed: changes.nickname && { text: changes.nickname },
  isQuiet,
});

export const createThemeWrite = (couple, changes) => ({
  kind: 'profile.theme',
  coupleId: couple.id,
  lanes: ['theme'],
  request: { method: 'PATCH', url: '/couple', data: changes },
});

export const profileOutcomes = {
  // A replayed answer may predate a pairing, so only the fields that were sent are taken from it.
  async 'profile.change'(cache, answer, entry) {
    await cache.put(ME_KEY, (me) => (me ? applyUnsentAccountWrites(me, [entry]) : answer));
    cache.scheduleRefresh('me');
  },

  async 'profile.theme'(cache, response, entry) {
    await cache.put(ME_KEY, (me) => me && applyUnsentAccountWrites(me, [entry]));
    cache.scheduleRefresh('me');
  },
};

export function applyUnsentAccountWrites(me, waiting) {
  let { couple } = me;
  // An account that was cached by release 0.2.0 lacks these fields and `formerCouples`.
  let user = { proxyMode: false, partnerCanViewCycle: true, ...me.user };
  for (const { kind, coupleId, request } of waiting) {
    if (coupleId && coupleId !== couple?.id) continue;
    if (kind === 'profile.change') user = mergeProfileChanges(user, request.data);
    if (kind === 'profile.theme') couple = mergeThemeChanges(couple, request.data);
  }
  return { formerCouples: [], ...me, user, couple };
}

export const nameOf = (person, couple) =>
  couple?.petNames[person?.id] || person?.nickname || t('common.yourPartner');
