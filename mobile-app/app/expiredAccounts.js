// After a 401, a phone keeps a user's unsent writes. It cannot tell whether the account was deleted.
import { createPhotoStore } from '../services/photoStore.js';

const getStorageKey = (user) => `expired-accounts/${user.authId}`;

export const recordExpiredAccount = (storage, user) => storage.write(getStorageKey(user), user.id);

/** Erases what was kept for an earlier account with `user`'s address, which has been deleted. */
export async function eraseReplacedAccount({ storage, files }, user) {
  const expiredUserId = await storage.read(getStorageKey(user));
  if (!expiredUserId) return;
  if (expiredUserId !== user.id) {
    await storage.within(expiredUserId).clear();
    await createPhotoStore({ files, userId: expiredUserId }).eraseAll();
  }
  await storage.remove(getStorageKey(user));
}
