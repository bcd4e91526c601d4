/** AsyncStorage and the secure store over a `disk` like a Map. A killed app's calls never land. */
export function createStandInStorage(disk, run) {
  const whileAlive =
    (work) =>
    async (...values) =>
      run.isAlive() ? work(...values) : new Promise(() => {});
  const read = (key) => disk.get(key) ?? null;

  const storage = {
    getItem: whileAlive(read),
    multiGet: whileAlive((keys) => keys.map((key) => [key, read(key)])),
    getAllKeys: whileAlive(() => [...disk.keys()]),
    setItem: whileAlive((key, value) => void disk.set(key, value)),
    removeItem: whileAlive((key) => void disk.delete(key)),
  };
  return { storage, secrets: { read: storage.getItem, write: storage.setItem } };
}

/** The `device.files` stand-in over `contents`, a Map from path to bytes. */
export const createStandInFiles = (contents) => ({
  getUri: async (path) => (contents.has(path) ? `file:///${path}` : null),
  readBytes: async (path) => contents.get(path),
  writeBytes: async (path, bytes) => void contents.set(path, bytes),
  deleteFile: async (path) => void contents.delete(path),
  listNames: async (directory) =>
    [...contents.keys()]
      .filter((path) => path.startsWith(`${directory}/`))
      .map((path) => path.slice(directory.length + 1)),
});
