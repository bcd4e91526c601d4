import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

export const screenLock = {
  /** Whether the phone has a passcode, with or without a face or a fingerprint. */
  isSetUp: async () =>
    (await LocalAuthentication.getEnrolledLevelAsync()) !== LocalAuthentication.SecurityLevel.NONE,

  /** Asks for a face or a fingerprint, and falls back to the passcode. */
  async authenticateOwner(promptMessage) {
    // If the app was left just as a prompt opened, Android refuses new ones until it is cancelled.
    if (Platform.OS === 'android') await LocalAuthentication.cancelAuthenticate();
    const options = { promptMessage, requireConfirmation: false };
    return (await LocalAuthentication.authenticateAsync(options)).success;
  },

  // Android has one flag for the app switcher and for screenshots.
  hideAppPreview: () =>
    Platform.OS === 'ios'
      ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
      : ScreenCapture.preventScreenCaptureAsync(),

  showAppPreview: () =>
    Platform.OS === 'ios'
      ? ScreenCapture.disableAppSwitcherProtectionAsync()
      : ScreenCapture.allowScreenCaptureAsync(),
};
