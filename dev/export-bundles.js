import { ROOT, runExpo } from './server/expo.js';

// The JavaScript bundles hold neither the address nor the key, so any value proves the export.
await runExpo(
  'mobile-app',
  ['export', '--platform', 'ios', '--platform', 'android', '--output-dir', `${ROOT}build/bundles`],
  {
    env: { KISSMILE_API_URL: 'https://kissmile.example', GOOGLE_MAPS_ANDROID_KEY: 'unused' },
    stdio: 'inherit',
  },
);
