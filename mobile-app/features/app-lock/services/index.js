import { SECOND_MS } from '@kissmile/core';
import { createStore } from 'zustand/vanilla';
import { t } from '../../../i18n/index.js';

// Android reports a permission prompt, the share sheet or its passcode screen as leaving the app.
const GRACE_PERIOD_MS = 15 * SECOND_MS;

/** The optional app lock. It is a preference of the phone, so that signing out does not remove it. */
export function createAppLock({ device: { appState, screenLock, exportFiles }, preferences }) {
  const isEnabled = () => preferences.store.getState().isAppLockEnabled;
  const store = createStore(() => ({ isLocked: isEnabled() }));
  let pendingPromptCount = 0;
  let isInBackground = false;
  let shouldPromptOnReturn = true;
  let graceStartMs = -Infinity;

  async function authenticateOwner() {
    pendingPromptCount += 1;
    try {
      // Removing the phone's passcode requires that passcode, and must not lock the user out.
      if (!(await screenLock.isSetUp())) return true;
      return await screenLock.authenticateOwner(t('appLock.prompt'));
    } catch {
      return false;
    } finally {
      pendingPromptCount -= 1;
    }
  }

  /** A success that arrives in the background counts only for the grace period. */
  function grantAccess() {
    const isLocked = isInBackground && isEnabled();
    if (isLocked) graceStartMs = Date.now();
    store.setState({ isLocked });
  }

  async function unlockApp() {
    if (await authenticateOwner()) grantAccess();
  }

  function handleBackground() {
    isInBackground = true;
    // Android's passcode screen is another activity. Prompting again after a cancel would loop.
    shouldPromptOnReturn = pendingPromptCount === 0;
    if (!isEnabled() || store.getState().isLocked) return;
    graceStartMs = Date.now();
    store.setState({ isLocked: true });
  }

  function handleForeground() {
    isInBackground = false;
    if (!store.getState().isLocked) return;
    const elapsedMs = Date.now() - graceStartMs;
    graceStartMs = -Infinity;
    if (elapsedMs >= 0 && elapsedMs < GRACE_PERIOD_MS) return store.setState({ isLocked: false });

    exportFiles.invalidateShareSheet();
    if (shouldPromptOnReturn) unlockApp();
    // iOS reports 'active' again when its Face ID prompt closes.
    shouldPromptOnReturn = false;
  }

  const unsubscribe = appState.onChange((isActive) =>
    isActive ? handleForeground() : handleBackground(),
  );
  if (appState.isActive()) handleForeground();

  return {
    store,
    unlockApp,

    /** Changes nothing unless the phone's owner authenticates. */
    async setEnabled(isAppLockEnabled) {
      if (!(await authenticateOwner())) return;
      await preferences.saveChanges({ isAppLockEnabled });
      grantAccess();
    },

    close: unsubscribe,
  };
}
