import { Appearance, BackHandler, Linking, Platform, Share } from 'react-native';

function getMapsUrl({ lat, lng, label }) {
  const position = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  // Parentheses delimit the label of a geo: URI, and encodeURIComponent leaves them alone.
  const name = encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
  return Platform.OS === 'ios'
    ? `maps://?ll=${position}&q=${name}`
    : `geo:${position}?q=${position}(${name})`;
}

export const system = {
  /** Rejects if the phone has no maps app. */
  openInMaps: (place) => Linking.openURL(getMapsUrl(place)),

  shareText: (message) => Share.share({ message }),

  openSettings: () => Linking.openSettings(),

  // iOS lets an app open no page of Settings but its own.
  openLocationSwitch: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  // From Android 12 (API 31), an alarm may be an hour late without this permission.
  hasExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= 31,

  openExactAlarmSettings: () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),

  /** Makes the status bar, keyboard and native pickers 'light', 'dark' or follow the 'system'. */
  setColorScheme: (scheme) =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),

  exitApp: () => BackHandler.exitApp(),

  /** Also reports the link that launched the app. */
  onLinkOpened(listener) {
    Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

  /** Takes over Android's Back button until the returned function is called. */
  onBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
