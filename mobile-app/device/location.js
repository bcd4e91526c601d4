import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

const TASK = 'kissmile.ride';

const toFix = ({ timestamp, coords }) => ({
  t: Math.round(timestamp),
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
});

async function toAccess({ granted, android, ios }) {
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  if (!granted) return 'denied';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'precise';
}

export const location = {
  /** Both resolve to 'precise', 'approximate', 'denied' or 'off'. */
  checkAccess: () => Location.getForegroundPermissionsAsync().then(toAccess),
  requestAccess: () => Location.requestForegroundPermissionsAsync().then(toAccess),

  currentFix: () =>
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).then(toFix),

  /** Call while the bundle loads: a launch in the background drops a task it finds undefined. */
  onFixes(record) {
    TaskManager.defineTask(TASK, async ({ data }) => {
      if (data?.locations) await record(data.locations.map(toFix));
    });
  },

  /** `notice` is the text of Android's ongoing notification. "While using" access is enough. */
  startUpdates: (notice) =>
    Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.High,
      activityType: Location.ActivityType.AutomotiveNavigation,
      // Android wants both intervals met and iOS ignores time, so the app samples for itself.
      timeInterval: 2000,
      distanceInterval: 0,
      // In the background each hand-over is a job, and Android rations those. No fix is dropped.
      deferredUpdatesInterval: 10_000,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: notice.title, notificationBody: notice.body },
    }),

  async stopUpdates() {
    if (await TaskManager.isTaskRegisteredAsync(TASK))
      await Location.stopLocationUpdatesAsync(TASK);
  },
};
