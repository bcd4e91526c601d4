import { createStandInExportFiles } from './export-files.js';
import { createStandInNetwork } from './network.js';
import { createStandInFiles, createStandInStorage } from './storage.js';

const ROUGH_ACCURACY_M = 2000;

const nothing = async () => {};
const convertToStatus = (isAllowed) => (isAllowed ? 'granted' : 'denied');

/**
 * Starts a run of the app on a pretend phone, and returns all of its device but the views.
 * `transport` has `send`, an axios adapter, and `openSocket`.
 */
export function createStandInDevice(phone, { apiUrl, transport, disk, locale }) {
  const run = phone.startApp();
  const tell = (text) => phone.set({ snackbars: [...phone.state.snackbars, text] });
  const leaveApp = () => phone.set({ isAppInFront: false });
  return {
    apiUrl,
    ...createStandInStorage(disk, run),
    files: createStandInFiles(phone.fileContents),
    exportFiles: createStandInExportFiles(phone),
    screenLock: createScreenLock(phone),
    readPermissions: async () => ({
      notifications: convertToStatus(phone.state.allowsNotifications),
      location: convertToStatus(phone.state.locationAccess !== 'denied'),
      camera: convertToStatus(phone.state.allowsCamera),
    }),
    photoPicker: {
      requestCameraPermission: async () => phone.state.allowsCamera,
      takePhoto: async () => phone.state.nextPhoto,
      choosePhoto: async () => phone.state.nextPhoto,
      recoverPhoto: async () => null,
    },
    network: createStandInNetwork(phone, run, transport),
    location: createLocation(phone, run),
    notifications: createNotifications(phone, run),
    appState: {
      isActive: () => phone.state.isAppInFront,
      onChange: (listener) => run.on('front', listener),
      onFocusChange: (listener) => run.on('front', listener),
    },
    background: {
      onWake: (work) => run.on('wake', work),
      onPush: (handler) => run.on('backgroundPush', handler),
      registerTasks: nothing,
    },
    haptics: { tap: nothing, success: nothing },
    snackbar: { show: tell },
    splash: { hide: nothing },
    readLocale: () => locale,
    system: {
      shareText: (text) => tell(`Shared: ${text}`),
      openInMaps: async ({ label }) => tell(`Maps app: ${label}`),
      exitApp: leaveApp,
      openSettings: leaveApp,
      openLocationSwitch: leaveApp,
      setColorScheme: (colorScheme) => phone.set({ colorScheme }),
      onLinkOpened: (listener) => run.on('link', listener),
      onBackButton: (listener) => run.on('back', listener),
    },
  };
}

const createScreenLock = ({ state, set }) => ({
  isSetUp: async () => state.screenLock !== 'absent',
  async authenticateOwner() {
    set({ authenticationCount: state.authenticationCount + 1 });
    return state.screenLock === 'accepts';
  },
  hideAppPreview: async () => set({ isAppPreviewHidden: true }),
  showAppPreview: async () => set({ isAppPreviewHidden: false }),
});

function createLocation({ state, set }, run) {
  const access = async () => state.locationAccess;
  const asPermitted = (fix) =>
    state.locationAccess === 'precise' ? fix : { ...fix, accuracyM: ROUGH_ACCURACY_M };
  return {
    checkAccess: access,
    requestAccess: access,
    currentFix: async () => asPermitted({ accuracyM: 10, ...state.position, t: Date.now() }),
    onFixes: (record) => run.on('fixes', (fixes) => record(fixes.map(asPermitted))),
    startUpdates: async () => run.isAlive() && set({ isRecording: true }),
    stopUpdates: async () => run.isAlive() && set({ isRecording: false }),
  };
}

function createNotifications({ state, set, pushToken, scheduledNotifications }, run) {
  return {
    isAllowed: async () => state.allowsNotifications,
    askPermission: nothing,
    requestToken: () => run.emit('token', { token: pushToken, platform: 'ios' }),
    onToken: (listener) => run.on('token', listener),
    onPushWhileOpen: (isNew) => run.on('push', isNew),
    show: async (notification) => run.isAlive() && set({ tray: [...state.tray, notification] }),
    async schedule(notification) {
      if (run.isAlive()) scheduledNotifications.set(notification.data.id, notification);
    },
    listScheduledIds: async () => [...scheduledNotifications.keys()],
    cancelScheduled: async (id) => run.isAlive() && scheduledNotifications.delete(id),
    async dismissPresented(ids) {
      if (run.isAlive()) set({ tray: state.tray.filter(({ data }) => !ids.includes(data.id)) });
    },

    async clear() {
      scheduledNotifications.clear();
      set({ tray: [] });
    },

    onTap(listener) {
      function report() {
        const data = state.unreportedTap;
        if (!data) return;
        set({ unreportedTap: null });
        listener(data);
      }
      report();
      return run.on('tap', report);
    },
  };
}
