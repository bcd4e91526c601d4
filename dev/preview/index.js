// First, so that everything else loads with the shifted clock.
import { apiUrl, phone } from './desk.js';
import './nativeLayout.js';
import { launch } from '@kissmile/mobile-app/app/launch.jsx';
import { getAdapter } from 'axios';
import { createStandInDevice } from '../phone/device.js';
import { DatePicker } from './DatePicker.jsx';
import { createBrowserFiles } from './files.js';
import { MapView } from './MapView.jsx';
import { browserPhotoSources } from './photoPicker.js';
import { SafeAreaProvider } from './SafeAreaProvider.jsx';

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

const { locale, timeZone, hour12 } = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
}).resolvedOptions();

const region = new Intl.Locale(locale).region ?? null;
// Browsers do not report a currency.
const CURRENCY_BY_REGION = { US: 'USD', GB: 'GBP', JP: 'JPY', TW: 'TWD' };

const device = createStandInDevice(phone, {
  apiUrl,
  disk,
  transport: { send: getAdapter('xhr'), openSocket: (url) => new WebSocket(url) },
  locale: {
    languageTag: locale,
    region,
    currency: CURRENCY_BY_REGION[region] ?? 'EUR',
    timeZone,
    uses24hourClock: !hour12,
  },
});

window.kissmile = launch({
  ...device,
  files: createBrowserFiles(window.name),
  photoPicker: { ...device.photoPicker, ...browserPhotoSources },
  DatePicker,
  MapView,
  SafeAreaProvider,
});
