// First, so that everything else loads with the shifted clock.
import { apiUrl, phone } from './desk.js';
import './fontScale.js';
import './nativeLayout.js';
import { launch } from '@kissmile/mobile-app/app/launch.jsx';
import { i18n } from '@kissmile/mobile-app/i18n/index.js';
import { getAdapter } from 'axios';
import { createStandInDevice } from '../phone/device.js';
import { DatePicker } from './DatePicker.jsx';
import { createBrowserFiles } from './files.js';
import { readLocale } from './locale.js';
import { MapView } from './MapView.jsx';
import { browserPhotoSources } from './photoPicker.js';
import { SafeAreaProvider } from './SafeAreaProvider.jsx';

// An uncaught error fails the test that is running.
i18n.options.saveMissing = true;
i18n.on('missingKey', (languages, namespace, key) =>
  reportError(new Error(`Missing message: ${key}`)),
);

// Both frames share one localStorage.
const prefix = `${window.name}:`;
const disk = {
  get: (key) => localStorage.getItem(prefix + key),
  set: (key, value) => localStorage.setItem(prefix + key, value),
  delete: (key) => localStorage.removeItem(prefix + key),
  keys: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length)),
};

const device = createStandInDevice(phone, {
  apiUrl,
  disk,
  transport: { send: getAdapter('xhr'), openSocket: (url) => new WebSocket(url) },
});

window.kissmile = launch({
  ...device,
  readLocale,
  files: createBrowserFiles(window.name),
  photoPicker: { ...device.photoPicker, ...browserPhotoSources },
  DatePicker,
  MapView,
  SafeAreaProvider,
});
