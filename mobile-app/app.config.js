const ROSE = '#D6336C';
const LOCATION_REASON =
  'Kissmile uses your location to pin a pick-up point, and to show your partner the route while you drive a ride.';
const FACE_ID_REASON = 'Kissmile uses Face ID to unlock the app, if you turn its lock on.';

function required(name, what) {
  const value = process.env[name]?.trim();
  if (!value) throw new Error(`Set ${name} to ${what}, in the environment or in mobile-app/.env.`);
  return value;
}

export default function appConfig() {
  const appId = process.env.KISSMILE_APP_ID || 'app.kissmile';
  const apiUrl = required('KISSMILE_API_URL', "your Kissmile server's address").replace(/\/+$/, '');
  // Without a key, Android crashes as soon as a map is shown.
  const androidGoogleMapsApiKey = required(
    'GOOGLE_MAPS_ANDROID_KEY',
    'a Google Maps key for Android',
  );
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY || undefined;

  return {
    name: 'Kissmile',
    slug: 'kissmile',
    scheme: 'kissmile',
    version: '0.2.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: appId,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: appId,
      allowBackup: false,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: ROSE,
      },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      // WRITE_EXTERNAL_STORAGE stays: expo-image-picker needs it for the camera before Android 10.
      blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'READ_MEDIA_IMAGES'].map(
        (name) => `android.permission.${name}`,
      ),
    },
    plugins: [
      'expo-background-task',
      ['expo-localization', { supportsRTL: false }],
      '@react-native-community/datetimepicker',
      // Both plugins write the same Info.plist key.
      ['expo-secure-store', { faceIDPermission: FACE_ID_REASON }],
      ['expo-local-authentication', { faceIDPermission: FACE_ID_REASON }],
      [
        'expo-notifications',
        {
          icon: './assets/notification-icon.png',
          color: ROSE,
          enableBackgroundRemoteNotifications: true,
        },
      ],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: ROSE },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Kissmile uses the camera to show your partner what to buy.',
          photosPermission: 'Kissmile uses the photo you choose to show your partner what to buy.',
          microphonePermission: false,
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_REASON,
          // Never asked for, but the App Store refuses a build that links them with no reason.
          locationAlwaysAndWhenInUsePermission: LOCATION_REASON,
          motionUsagePermission:
            'Kissmile records rides by location alone and reads no motion data.',
          locationAlwaysPermission: false,
          isIosBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
        },
      ],
    ],
    extra: { apiUrl, hasIosGoogleMaps: Boolean(iosGoogleMapsApiKey) },
  };
}
