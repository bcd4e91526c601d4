import { SECOND_MS } from '@kissmile/core';
import { createStore } from 'zustand/vanilla';
import { t } from '../../../i18n/index.js';

const STORAGE_KEY = 'app-lock';
// Android reports a permission prompt or the share sheet as leaving the app.
const GRACE_PERIOD_MS = 15 * SECOND_MS;

/** The optional app lock. Its store holds `isEnabled` and `isLocked`. */
export async function openAppLock({ device: { appState, screenLock }, storage }) {
  const wasEnabled = Boolean(await storage.read(STORAGE_KEY));
  const store = createStore(() => ({ isEnabled: wasEnabled, isLocked: wasEnabled }));
  let isAuthenticating = false;
  let shouldPromptOnReturn = wasEnabled;
  let lockedAtMs = -Infinity;

  async function authenticateOwner() {
    if (isAuthenticating) return false;
    isAuthenticating = true;
    try {
      // Removing the phone's passcode requires that passcode, and must not lock the user out.
      if (!(await screenLock.isSetUp())) return true;
      return await screenLock.authenticateOwner(t('appLock.prompt'));
    } catch {
      return false;
    } finally {
      isAuthenticating = false;
    }
  }

  async function unlockApp() {
    if (await authenticateOwner()) store.setState({ isLocked: false });
  }

  function handleBackground() {
    const { isEnabled, isLocked } = store.getState();
    // Android's passcode screen is another activity. Prompting again after a cancel would loop.
    shouldPromptOnReturn = !isAuthenticating;
    if (!isEnabled || isLocked) return;
    lockedAtMs = Date.now();
    store.setState({ isLocked: true });
  }

  function handleForeground() {
    if (!store.getState().isLocked) return;
    const lockedForMs = Date.now() - lockedAtMs;
    if (lockedForMs >= 0 && lockedForMs < GRACE_PERIOD_MS) store.setState({ isLocked: false });
    else if (shouldPromptOnReturn) unlockApp();
    // iOS reports 'active' again when its Face ID prompt closes.
    shouldPromptOnReturn = false;
    lockedAtMs = -Infinity;
  }

  const unsubscribe = appState.onChange((isActive) =>
    isActive ? handleForeground() : handleBackground(),
  );
  if (appState.isActive()) handleForeground();

  return {
    store,
    unlockApp,

    /** Changes nothing unless the phone's owner authenticates. */
    async setEnabled(isEnabled) {
      if (!(await authenticateOwner())) return;
      await storage.write(STORAGE_KEY, isEnabled);
      store.setState({ isEnabled, isLocked: false });
    },

    close: unsubscribe,
  };
}
