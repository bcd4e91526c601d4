import { EXPORT_END_MARKER } from '@kissmile/core';
import { t } from '../../../i18n/index.js';
import { ME_KEY } from '../../profile/services/index.js';

async function isArchiveComplete(exportFiles, fileName) {
  const lastBytes = await exportFiles.readLastBytes(fileName, EXPORT_END_MARKER.length);
  return new TextDecoder().decode(lastBytes) === EXPORT_END_MARKER;
}

/** Stores the user's archive as `fileName`. Rejects with a message for the screen. */
export async function downloadArchive({ api, outbox }, exportFiles, { fileName, ...options }) {
  await outbox.retryNow();
  // The native download reports no status, so this call detects an outage or an expired session.
  await api.get('/me');
  const isComplete = await exportFiles
    .downloadFile(fileName, { ...api.describeDownload('/export'), ...options })
    .then(() => isArchiveComplete(exportFiles, fileName))
    .catch(() => false);
  if (isComplete) return;
  await exportFiles.deleteAll();
  throw new Error(t('export.failed'));
}

export async function endPairing({ api, cache, outbox }, coupleId) {
  await outbox.retryNow();
  const headers = { 'X-Couple-Id': coupleId };
  try {
    await cache.put(ME_KEY, await api.request({ method: 'DELETE', url: '/pair', headers }));
  } catch (error) {
    // The response may have been lost, or the partner may have unpaired first.
    cache.refresh('me');
    throw error;
  }
}
