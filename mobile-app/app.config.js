import { PERMISSION_REASONS } from './i18n/locales/permissionReasons.js';

const ROSE = '#D6336C';
const REASONS = PERMISSION_REASONS.en;

const createInfoPlistStrings = (reasons) => ({
  NSCameraUsageDescription: reasons.camera,
  NSFaceIDUsageDescription: reasons.faceId,
  NSLocationAlwaysAndWhenInUseUsageDescription: reasons.location,
  NSLocationWhenInUseUsageDescription: reasons.location,
  NSMotionUsageDescription: reasons.motion,
  NSPhotoLibraryUsageDescription: reasons.photos,
});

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
    version: '0.4.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: Object.fromEntries(
      Object.entries(PERMISSION_REASONS).map(([language, reasons]) => [
        language,
        { ios: createInfoPlistStrings(reasons) },
      ]),
    ),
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
      blockedPermissions: [
        'ACCESS_WIFI_STATE',
        'SYSTEM_ALERT_WINDOW',
        'READ_EXTERNAL_STORAGE',
        'READ_MEDIA_IMAGES',
      ].map((name) => `android.permission.${name}`),
    },
    plugins: [
      'expo-background-task',
      [
        'expo-localization',
        // On Android this list would reorder the phone's locales, and so change its region and currency.
        { supportsRTL: false, supportedLocales: { ios: Object.keys(PERMISSION_REASONS) } },
      ],
      '@react-native-community/datetimepicker',
      // Both plugins write the same Info.plist key.
      ['expo-secure-store', { faceIDPermission: REASONS.faceId }],
      ['expo-local-authentication', { faceIDPermission: REASONS.faceId }],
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
          cameraPermission: REASONS.camera,
          photosPermission: REASONS.photos,
          microphonePermission: false,
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: REASONS.location,
          // Never asked for, but the App Store refuses a build that links them with no reason.
          locationAlwaysAndWhenInUsePermission: REASONS.location,
          motionUsagePermission: REASONS.motion,
          locationAlwaysPermission: false,
          isIosBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
        },
      ],
    ],
    extra: { apiUrl, hasIosGoogleMaps: Boolean(iosGoogleMapsApiKey) },
  };
}
