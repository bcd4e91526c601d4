import pLimit from 'p-limit';

const SECRET = 'kissmile.credentials';
const INSTALL_MARKER = 'installed';

/**
 * The signed-in `{ token, userId }` in the secure store, beside tokens that were signed out of
 * with no signal and that the server has yet to revoke.
 */
export function createCredentials({ secrets, storage }) {
  const inTurn = pLimit(1);
  const read = async () => JSON.parse(await secrets.read(SECRET)) ?? { current: null, retired: [] };
  const update = (change) =>
    inTurn(async () => {
      const before = await read();
      await secrets.write(SECRET, JSON.stringify({ ...before, ...change(before) }));
    });

  const retire = () =>
    update(({ current, retired }) => ({
      current: null,
      retired: current ? [...retired, current.token] : retired,
    }));

  return {
    retire,

    async load() {
      const { current } = await read();
      if (!current || (await storage.read(INSTALL_MARKER))) return current;
      // The iOS keychain outlives an uninstall, and a new install must start signed out.
      await retire();
      return null;
    },

    async save(current) {
      await storage.write(INSTALL_MARKER, true);
      await update(() => ({ current }));
    },

    /** Forgets each retired token for which `revoke` resolves. */
    async revokeRetired(revoke) {
      for (const token of (await read()).retired) {
        await revoke(token);
        await update(({ retired }) => ({ retired: retired.filter((other) => other !== token) }));
      }
    },
  };
}
