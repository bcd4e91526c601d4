import { ROOT, runExpo } from './server/expo.js';

const words = [
  '--platform',
  'ios',
  '--platform',
  'android',
  '--output-dir',
  `${ROOT}build/bundles`,
];
// Hermes ships no compiler for Linux on Arm.
if (process.platform === 'linux' && process.arch === 'arm64') words.push('--no-bytecode');

// The JavaScript bundles hold neither the address nor the key, so any value proves the export.
await runExpo('mobile-app', ['export', ...words], {
  env: { KISSMILE_API_URL: 'https://kissmile.example', GOOGLE_MAPS_ANDROID_KEY: 'unused' },
  stdio: 'inherit',
});
