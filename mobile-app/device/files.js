import { Directory, File, Paths } from 'expo-file-system';

// The system may purge the cache directory, which would lose a photo that is still queued.
const openFile = (path) => new File(Paths.document, path);

/** Binary files, addressed by a path relative to the app's document directory. */
export const files = {
  /** Returns a URI for `Image`, or null if the file does not exist. */
  async getUri(path) {
    const file = openFile(path);
    return file.exists ? file.uri : null;
  },

  readBytes: (path) => openFile(path).bytes(),

  /** Writes to a temporary name first, so that a crash cannot leave a truncated file at `path`. */
  async writeBytes(path, bytes) {
    const temporaryFile = openFile(`${path}.partial`);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(bytes);
    await temporaryFile.move(openFile(path), { overwrite: true });
  },

  async listNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  deleteFile: async (path) => openFile(path).delete(),
};
