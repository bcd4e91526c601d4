import { createStore } from 'zustand/vanilla';

const STORAGE_KEY = 'preferences';
const DEFAULTS = { colorScheme: 'system', language: 'system', isAppLockEnabled: false };

/** Settings of this phone, which stay after a sign-out. */
export function createPreferences(storage) {
  const store = createStore(() => DEFAULTS);
  return {
    store,

    async loadValues() {
      store.setState({ ...(await storage.read(STORAGE_KEY)) });
    },

    async saveChanges(changes) {
      await storage.write(STORAGE_KEY, { ...store.getState(), ...changes });
      store.setState(changes);
    },
  };
}
