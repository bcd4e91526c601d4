import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { ME_KEY } from '../features/profile/services/index.js';
import { createLocaleStore } from '../i18n/localeStore.js';
import { createApiClient } from '../services/apiClient.js';
import { createCredentials } from '../services/credentials.js';
import { createPreferences } from '../services/preferences.js';
import { createPushGateway } from '../services/pushGateway.js';
import { createStorage } from '../services/storage.js';
import { eraseReplacedAccount, recordExpiredAccount } from './expiredAccounts.js';
import { openAccount } from './openAccount.js';

/**
 * The whole app without its screens: who is signed in, and what happens when the phone wakes it.
 * `status` is 'starting', 'signedOut', 'signedIn', or 'unreadable' if storage would not open.
 */
export function createKissmile(device, pushGatewayFor = createPushGateway) {
  const storage = createStorage(device.storage);
  const credentials = createCredentials({ secrets: device.secrets, storage });
  const preferences = createPreferences(storage);
  const localeStore = createLocaleStore(device, preferences);
  const connection = createStore(() => ({ isOnline: true }));
  const session = createStore(() => ({ status: 'starting', account: null, hasExpired: false }));
  const publicApi = createApiClient({ device, connection });
  const inTurn = pLimit(1);

  async function enter({ token, userId }, me) {
    const account = await openAccount({
      device,
      connection,
      preferences,
      pushGatewayFor,
      token,
      userId,
      storage: storage.within(userId),
      onSignedOut: ({ isAccountDeleted } = {}) =>
        inTurn(() => leave(account, { hasExpired: !isAccountDeleted })),
    });
    if (me) await account.cache.put(ME_KEY, me);
    session.setState({ status: 'signedIn', account, hasExpired: false });
  }

  async function leave(account, { hasExpired }) {
    if (!account || session.getState().account !== account) return;
    session.setState({ status: 'signedOut', account: null, hasExpired });
    const user = account.cache.client.getQueryData(ME_KEY)?.user;
    await account.close();
    await account.erase({ keepsUnsent: hasExpired });
    if (hasExpired && user) await recordExpiredAccount(storage, user);
    await credentials.retire();
    revokeRetiredTokens();
    await Promise.all([
      device.location.stopUpdates(),
      device.notifications.clear(),
      device.exportFiles.deleteAll(),
    ]);
  }

  /** Holds the queue during `request`, so that the revocation it causes is not taken for an expiry. */
  const signOutAfter = (request) =>
    inTurn(async () => {
      const { account } = session.getState();
      await account.api.request(request);
      await leave(account, { hasExpired: false });
    });

  function revokeRetiredTokens() {
    const revoke = (token) =>
      createApiClient({ device, connection, token })
        .post('/auth/sign-out')
        .catch((error) => {
          if (error.status !== 401) throw error;
        });
    // What fails now is tried again when the phone next connects.
    credentials.revokeRetired(revoke).catch(() => {});
  }

  /** Resolves to the account once it is open, or to null. */
  const start = () =>
    inTurn(async () => {
      if (['starting', 'unreadable'].includes(session.getState().status)) {
        try {
          await preferences.loadValues();
          const saved = await credentials.load();
          if (saved) await enter(saved);
          else session.setState({ status: 'signedOut' });
          revokeRetiredTokens();
        } catch {
          // A locked keychain is no reason to sign anyone out.
          session.setState({ status: 'unreadable' });
        }
      }
      return session.getState().account;
    });

  // A failure here is retried at the next launch or sign-out.
  device.exportFiles.deleteAll().catch(() => {});
  device.network.onChange((isConnected) =>
    isConnected ? revokeRetiredTokens() : connection.setState({ isOnline: false }),
  );
  device.appState.onChange((isActive) => isActive && start());
  device.background.onWake(async () => (await start())?.syncInBackground());
  device.background.onPush(async () => (await start())?.syncAfterPush());
  device.notifications.onPushWhileOpen(async ({ id }) => (await start())?.inbox.claim(id) ?? false);
  device.location.onFixes(async (fixes) => {
    await (await start())?.handleFixes(fixes);
    if (session.getState().status === 'signedOut') await device.location.stopUpdates();
  });

  return {
    device,
    connection,
    session,
    localeStore,
    preferences,
    publicApi,
    start,

    async signIn(address, code) {
      const { token, ...me } = await publicApi.post('/auth/verify', { ...address, code });
      const signedIn = { token, userId: me.user.id };
      await inTurn(async () => {
        await eraseReplacedAccount({ storage, files: device.files }, me.user);
        await credentials.save(signedIn);
        await enter(signedIn, me);
      });
    },

    signOut: () => inTurn(() => leave(session.getState().account, { hasExpired: false })),
    signOutEverywhere: () =>
      signOutAfter({ method: 'POST', url: '/auth/sign-out-everywhere', data: {} }),
    deleteAccount: () => signOutAfter({ method: 'DELETE', url: '/account' }),
  };
}
