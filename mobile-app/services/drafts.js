import { createStore } from 'zustand/vanilla';

const KEY = 'drafts';
const MOST_DRAFTS = 20;

/** Half-filled forms by name, kept when the screen is left or the app is killed. */
export async function openDrafts(storage) {
  const stored = (await storage.read(KEY)) ?? {};
  const store = createStore(() => stored);

  /** `values` of null discards the draft. */
  function set(name, values) {
    const others = Object.entries(store.getState()).filter(([other]) => other !== name);
    const drafts = Object.fromEntries(
      values ? [...others, [name, values]].slice(-MOST_DRAFTS) : others,
    );
    store.setState(drafts, true);
    // The text is still on screen, and sending it reports a full disk.
    storage.write(KEY, drafts).catch(() => {});
  }

  function discardWhere(isDiscarded) {
    for (const name of Object.keys(store.getState()).filter(isDiscarded)) set(name, null);
  }

  return { store, set, discardWhere };
}
