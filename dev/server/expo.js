import { fileURLToPath } from 'node:url';
import { execa } from 'execa';

export const ROOT = fileURLToPath(new URL('../../', import.meta.url));
export const BUNDLE_DIRECTORY = `${ROOT}build/bundles`;

/** Runs Expo's command line in a project folder, with no call to Expo's servers. */
export function runExpo(project, words, { env, ...options } = {}) {
  return execa('expo', words, {
    cwd: `${ROOT}${project}`,
    preferLocal: true,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none', ...env },
    ...options,
  });
}
