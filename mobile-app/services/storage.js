import pLimit from 'p-limit';

/**
 * JSON values in the phone's key-value storage. `within(name)` gives a folder of it.
 * All folders share one queue, so writes land in the order they were made.
 */
export function createStorage(keyValues, prefix = 'kissmile/', inTurn = pLimit(1)) {
  const ownKeys = async () =>
    (await keyValues.getAllKeys()).filter((key) => key.startsWith(prefix));
  return {
    within: (name) => createStorage(keyValues, `${prefix}${name}/`, inTurn),
    read: (key) => inTurn(async () => JSON.parse(await keyValues.getItem(prefix + key))),
    readAll: () =>
      inTurn(async () =>
        (await keyValues.multiGet(await ownKeys())).map(([, json]) => JSON.parse(json)),
      ),
    write: (key, value) => inTurn(() => keyValues.setItem(prefix + key, JSON.stringify(value))),
    remove: (key) => inTurn(() => keyValues.removeItem(prefix + key)),
    clear: () =>
      inTurn(async () => Promise.all((await ownKeys()).map((key) => keyValues.removeItem(key)))),
  };
}
