import { QueryObserver } from '@tanstack/react-query';
import { shallow } from 'zustand/vanilla/shallow';
import { getCycleLogKey, isCycleDraftOf } from '../features/cycles/services/index.js';
import { PLACES_KEY } from '../features/places/services/index.js';
import { ME_KEY, meQuery } from '../features/profile/services/index.js';

const STORAGE_KEY = 'access';

/** Whose rows, besides the user's own, the phone may hold for the account `me`. */
const getAccess = (me) => ({
  coupleId: me?.couple?.id ?? null,
  partnerLogOwnerId: me?.partner?.partnerCanViewCycle ? me.partner.id : null,
});

/**
 * Erases a couple's rows once it has ended, and the partner's period log once it is private. The
 * last access is stored after each erasure, so that one cut short by a crash is repeated.
 */
export async function openAccessWatcher(account) {
  const { device, userId, storage, api, cache, drafts, outbox, photos, recorder } = account;
  let access = await storage.read(STORAGE_KEY);
  let lastErasure;

  async function eraseCouple(coupleId) {
    const ownKeys = [ME_KEY, PLACES_KEY, getCycleLogKey(userId)];
    const isOwnQuery = (key) => ownKeys.some((ownKey) => shallow(key, ownKey));
    drafts.discardWhere((name) => name !== 'profile' && !isCycleDraftOf(userId, name));
    await Promise.all([
      cache.removeWhere((queryKey) => !isOwnQuery(queryKey)),
      outbox.discardWhere((entry) => entry.coupleId === coupleId),
      recorder.abandonRide(),
      photos.eraseAll(),
      device.notifications.clear(),
      device.exportFiles.deleteAll(),
    ]);
    const isPairedAgain = Boolean(access.coupleId);
    if (isPairedAgain) cache.refreshAll();
  }

  async function erasePartnerLog(ownerId) {
    drafts.discardWhere((name) => isCycleDraftOf(ownerId, name));
    // A cycle reminder holds the predicted start.
    const holdsCycleData = (key) =>
      shallow(key, getCycleLogKey(ownerId)) || key[0] === 'notifications';
    await Promise.all([
      cache.removeWhere(holdsCycleData),
      outbox.discardWhere((entry) => entry.ownerId === ownerId),
      device.exportFiles.deleteAll(),
    ]);
    cache.refresh('notifications');
  }

  async function applyAccessChange(previous, current) {
    if (previous?.coupleId && previous.coupleId !== current.coupleId)
      await eraseCouple(previous.coupleId);
    else if (previous?.partnerLogOwnerId && !current.partnerLogOwnerId)
      await erasePartnerLog(previous.partnerLogOwnerId);
    await storage.write(STORAGE_KEY, access);
  }

  function checkAccess() {
    const me = cache.client.getQueryData(ME_KEY);
    if (!me || shallow(access, getAccess(me))) return;
    const previous = access;
    access = getAccess(me);
    // After a failure the stored access is unchanged, so the next launch tries again.
    lastErasure = applyAccessChange(previous, access).catch(() => {});
  }

  const meObserver = new QueryObserver(cache.client, {
    ...meQuery(api),
    notifyOnChangeProps: ['data'],
  });
  const unsubscribe = meObserver.subscribe(checkAccess);
  checkAccess();

  return {
    close() {
      unsubscribe();
      return lastErasure;
    },
  };
}
