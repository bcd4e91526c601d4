import pLimit from 'p-limit';
import { v4 as createId } from 'uuid';
import { t } from '../i18n/index.js';
import { ApiError } from './apiClient.js';

/** One user's photos as JPEG files: picked ones to upload, and downloaded copies. */
export function createPhotoStore({ api, files, userId }) {
  const directory = `photos/${userId}`;
  const runExclusive = pLimit(1);
  let isClosed = false;
  let erasureCount = 0;

  const getFileName = (id) => `${id}.jpg`;
  const getPath = (id) => `${directory}/${getFileName(id)}`;
  const writeFile = (id, bytes) => runExclusive(() => files.writeBytes(getPath(id), bytes));

  const deleteAllExcept = (retainedIds) =>
    runExclusive(async () => {
      const retainedNames = new Set(retainedIds.map(getFileName));
      for (const name of await files.listNames(directory)) {
        if (!retainedNames.has(name)) await files.deleteFile(`${directory}/${name}`);
      }
    });

  return {
    /** Stores `bytes` under a new photo id, and returns that id. */
    async addPhoto(bytes) {
      const id = createId();
      await writeFile(id, bytes);
      return id;
    },

    async uploadPhoto(id) {
      // Status 410 makes the outbox refuse the entry instead of retrying it for ever.
      if (!(await files.getUri(getPath(id))))
        throw new ApiError({ status: 410, code: 'photo_missing', message: t('photo.missing') });
      await api.uploadJpeg(`/photos/${id}`, await files.readBytes(getPath(id)));
    },

    /** Returns the photo's local URI, after downloading it if necessary. */
    async loadPhoto(id) {
      const uri = await files.getUri(getPath(id));
      if (uri) return uri;
      const erasureCountAtStart = erasureCount;
      const bytes = await api.downloadJpeg(`/photos/${id}`);
      // A download that ends after a sign-out or an unpairing must not leave a file behind.
      if (!isClosed && erasureCount === erasureCountAtStart) await writeFile(id, bytes);
      return files.getUri(getPath(id));
    },

    deleteAllExcept,

    eraseAll() {
      erasureCount += 1;
      return deleteAllExcept([]);
    },

    close() {
      isClosed = true;
    },
  };
}
