import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

// The cache directory is left out of backups.
const openDirectory = () => new Directory(Paths.cache, 'exports');
const openFile = (fileName) => new File(openDirectory(), fileName);

async function deleteAll() {
  const directory = openDirectory();
  if (directory.exists) directory.delete();
}

export const exportFiles = {
  /** Streams `url` to disk in native code, so that the archive never enters JavaScript's memory. */
  async downloadFile(fileName, { url, headers, signal, onProgress }) {
    openDirectory().create({ idempotent: true });
    await File.downloadFileAsync(url, openFile(fileName), {
      headers,
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
  },

  async readLastBytes(fileName, byteCount) {
    const handle = openFile(fileName).open();
    try {
      handle.offset = Math.max(0, handle.size - byteCount);
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },

  /** Resolves when the share sheet closes, whether or not the file was saved. */
  async shareFile(fileName) {
    const file = openFile(fileName);
    if (!file.exists) throw new Error(`${fileName} has been deleted`);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  /** An open iOS share sheet stays above the app's lock screen, and cannot be closed from here. */
  invalidateShareSheet: () => Platform.OS === 'ios' && deleteAll(),

  deleteAll,
};
