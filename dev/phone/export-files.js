/** The `device.exportFiles` stand-in. Sharing a file puts it in the phone's `sharedFile` state. */
export function createStandInExportFiles({ state, set, exportFileContents }) {
  return {
    async downloadFile(fileName, { url, headers, signal, onProgress }) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) throw new Error(`The response has status ${response.status}`);
      const chunks = [];
      let byteCount = 0;
      for await (const chunk of response.body) {
        if (state.network !== 'online') throw new Error('Network Error');
        chunks.push(chunk);
        byteCount += chunk.length;
        onProgress(byteCount);
      }
      exportFileContents.set(fileName, new File(chunks, fileName, { type: 'application/json' }));
    },
    readLastBytes: async (fileName, byteCount) =>
      new Uint8Array(await exportFileContents.get(fileName).slice(-byteCount).arrayBuffer()),
    async shareFile(fileName) {
      if (!exportFileContents.has(fileName)) throw new Error(`${fileName} has been deleted`);
      set({ sharedFile: exportFileContents.get(fileName) });
    },
    invalidateShareSheet: () => exportFileContents.clear(),
    deleteAll: async () => exportFileContents.clear(),
  };
}
