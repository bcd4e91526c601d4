import { BUNDLE_DIRECTORY, runExpo } from './server/expo.js';

// As in Gradle's release build, Hermes then puts its debug information in the map, not the bundle.
const args = ['export', '--source-maps', '--output-dir', BUNDLE_DIRECTORY];
args.push('--platform', 'ios', '--platform', 'android');
// Hermes ships no compiler for Linux on Arm.
if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');

// The JavaScript bundles hold neither the address nor the key, so any value proves the export.
await runExpo('mobile-app', args, {
  env: { KISSMILE_API_URL: 'https://kissmile.example', GOOGLE_MAPS_ANDROID_KEY: 'unused' },
  stdio: 'inherit',
});
