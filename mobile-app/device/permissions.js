import { getCameraPermissionsAsync } from 'expo-image-picker';
import { getForegroundPermissionsAsync } from 'expo-location';
import { getPermissionsAsync as getNotificationPermissionsAsync } from 'expo-notifications';

function convertToStatus({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

/** Each status is 'granted', 'requestable', or 'denied' if only the system settings can change it. */
export async function readPermissions() {
  return {
    notifications: convertToStatus(await getNotificationPermissionsAsync()),
    location: convertToStatus(await getForegroundPermissionsAsync()),
    camera: convertToStatus(await getCameraPermissionsAsync()),
  };
}
