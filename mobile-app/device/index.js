import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { appState } from './appState.js';
import { background } from './background.js';
import { DatePicker } from './DatePicker.jsx';
import { exportFiles } from './exportFiles.js';
import { files } from './files.js';
import { haptics } from './haptics.js';
import { readLocale } from './locale.js';
import { location } from './location.js';
import { MapView } from './MapView.jsx';
import { network } from './network.js';
import { notifications } from './notifications.js';
import { readPermissions } from './permissions.js';
import { photoPicker } from './photoPicker.js';
import { screenLock } from './screenLock.js';
import { secrets } from './secrets.js';
import { snackbar } from './snackbar.js';
import { splash } from './splash.js';
import { system } from './system.js';

/** Everything that the app asks of the phone. */
export const device = {
  apiUrl: Constants.expoConfig.extra.apiUrl,
  appState,
  background,
  exportFiles,
  files,
  haptics,
  location,
  network,
  notifications,
  photoPicker,
  readLocale,
  readPermissions,
  screenLock,
  secrets,
  snackbar,
  splash,
  storage: AsyncStorage,
  system,
  DatePicker,
  MapView,
  SafeAreaProvider,
};
