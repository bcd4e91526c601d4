import { ROOT, runExpo } from '../../../dev/server/expo.js';

export const EXPORTED_PREVIEW = `${ROOT}build/preview`;

export default async function exportPreview() {
  await runExpo('dev/preview', ['export', '--platform', 'web', '--output-dir', EXPORTED_PREVIEW]);
}
