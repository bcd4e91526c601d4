import { TOWN_CENTRE } from '../town.js';
import { createEmitter } from './emitter.js';

/**
 * A pretend phone: the switches, sensors and notification tray that outlive the app. The preview
 * page and the tests work it, and `createStandInDevice` connects one run of the app to it.
 */
export function createPhone(pushToken, getNowMs = () => Date.now()) {
  const events = createEmitter();
  const state = {
    /** 'online', 'airplane', or 'hanging': connected as far as the phone knows, with no answers. */
    network: 'online',
    locationAccess: 'precise',
    allowsNotifications: true,
    allowsCamera: true,
    /** 'accepts' or 'rejects' the face in front of it, or is 'absent': no passcode is set. */
    screenLock: 'accepts',
    authenticationCount: 0,
    isAppPreviewHidden: false,
    colorScheme: 'system',
    fontScale: 1,
    /** The File that the app last passed to the share sheet. */
    sharedFile: null,
    /** `{ timeZone, languageTag }`, or null for the browser's own. */
    city: null,
    /** The JPEG bytes that the photo picker returns, or null if the user cancels it. */
    nextPhoto: null,
    isAppInFront: true,
    isRecording: false,
    position: TOWN_CENTRE,
    mapPins: [],
    tray: [],
    snackbars: [],
    unreportedTap: null,
  };
  const heldPushes = [];
  const scheduledNotifications = new Map();
  let app = null;

  function set(changes) {
    const before = { ...state };
    Object.assign(state, changes);
    events.emit('change', changes);
    if ((before.network === 'airplane') !== (state.network === 'airplane'))
      app?.emit('connection', state.network !== 'airplane');
    if (before.network === 'online' && state.network !== 'online') app?.emit('signalLost');
    if (before.isAppInFront !== state.isAppInFront) app?.emit('front', state.isAppInFront);
    if (changes.network === 'online') heldPushes.splice(0).forEach(receivePush);
  }

  /** Takes a push as the relay gets it for an iPhone. */
  async function receivePush(push) {
    if (!push.tokens.includes(pushToken)) return;
    if (state.network !== 'online') return void heldPushes.push(push);
    if (push.expiration * 1000 < getNowMs()) return;
    if (push.push_type === 'alert') await presentPush(push);
    if (push.content_available) await app?.emit('backgroundPush');
  }

  async function presentPush(push) {
    const notification = { title: push.title, body: push.message, data: push.data.body };
    const [shows] = app && state.isAppInFront ? await app.emit('push', notification.data) : [true];
    const kept = state.tray.filter(({ data }) => data.id !== push.collapse_id);
    if (shows) set({ tray: [...kept, notification] });
  }

  /** Shows the scheduled notifications that are due at `nowMs`, whether or not the app runs. */
  function fireDueNotifications(nowMs) {
    for (const [id, notification] of scheduledNotifications) {
      if (notification.dueMs > nowMs) continue;
      scheduledNotifications.delete(id);
      if (state.allowsNotifications) set({ tray: [...state.tray, notification] });
    }
  }

  function killApp() {
    const killed = app;
    app = null;
    killed?.emit('signalLost');
    set({ isRecording: false });
  }

  return {
    pushToken,
    state,
    fileContents: new Map(),
    exportFileContents: new Map(),
    scheduledNotifications,
    fireDueNotifications,
    set,
    receivePush,
    killApp,
    onChange: (handler) => events.on('change', handler),
    wakeApp: () => app?.emit('wake'),
    openLink: (url) => app?.emit('link', url),

    startApp() {
      killApp();
      const run = { ...createEmitter(), isAlive: () => app === run };
      app = run;
      return run;
    },

    async moveThrough(fixes) {
      set({ position: fixes.at(-1) });
      if (state.isRecording) await app.emit('fixes', fixes);
    },

    tap(notification) {
      set({
        tray: state.tray.filter((other) => other !== notification),
        unreportedTap: notification.data,
        isAppInFront: true,
      });
      app?.emit('tap');
    },
  };
}
