/** The `device.files` stand-in over the browser's Cache Storage, which survives a page reload. */
export function createBrowserFiles(cacheName) {
  const openCache = () => caches.open(cacheName);
  const readFile = async (path) => (await openCache()).match(`/${path}`);
  const objectUrls = new Map();

  return {
    async getUri(path) {
      const response = await readFile(path);
      if (!response) return null;
      if (!objectUrls.has(path)) objectUrls.set(path, URL.createObjectURL(await response.blob()));
      return objectUrls.get(path);
    },
    readBytes: async (path) => new Uint8Array(await (await readFile(path)).arrayBuffer()),
    writeBytes: async (path, bytes) => (await openCache()).put(`/${path}`, new Response(bytes)),
    deleteFile: async (path) => (await openCache()).delete(`/${path}`),
    async listNames(directory) {
      const prefix = `${location.origin}/${directory}/`;
      const urls = (await (await openCache()).keys()).map(({ url }) => url);
      return urls.filter((url) => url.startsWith(prefix)).map((url) => url.slice(prefix.length));
    },
  };
}
