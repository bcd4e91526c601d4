import { getNotificationExpiryMs } from '@kissmile/core';
import pLimit from 'p-limit';
import { t } from '../../../i18n/index.js';
import { itemsOf } from '../../../services/pages.js';
import { ME_KEY, nameOf } from '../../profile/services/index.js';
import { getNotificationRoute } from './notificationRoutes.js';
import {
  markWrite,
  formatNotification,
  NOTIFICATIONS_KEY,
  withUnsentMarks,
} from './notificationService.js';

const KEY = 'shown-notifications';
const IDS_REMEMBERED = 200;
// The rest of a backlog waits in the activity list.
const MOST_SHOWN_AT_ONCE = 10;

// Whatever fails here is still on the server, and is tried again at the next connection.
const untilNextConnection = () => null;

/** Shows each notification once, whether it comes live, by push or by catching up. */
export async function openInbox({
  device,
  storage,
  api,
  cache,
  outbox,
  pushGateway,
  reminders,
  appLock,
}) {
  const inTurn = pLimit(1);
  let shownIds = (await storage.read(KEY)) ?? [];
  let isClosed = false;

  /** True for the first caller only. Stored after `present`, so that a crash cannot swallow it. */
  async function claim(id, present) {
    // The server also sends a locally scheduled reminder if the phone's report did not reach it.
    if (shownIds.includes(id) || reminders.isScheduledLocally(id)) return false;
    shownIds = [...shownIds, id].slice(-IDS_REMEMBERED);
    await present?.();
    await storage.write(KEY, shownIds);
    return true;
  }

  async function show(notifications) {
    const isAllowed = await device.notifications.isAllowed();
    if (isClosed || notifications.length === 0 || (!isAllowed && !device.appState.isActive()))
      return;
    const me = cache.client.getQueryData(ME_KEY);
    for (const { id, kind, taskId, refId, subject } of notifications.slice(-MOST_SHOWN_AT_ONCE)) {
      // In the background, the notification may appear on the lock screen.
      const isUserPresent = device.appState.isActive() && !appLock.store.getState().isLocked;
      const visibleSubject = isUserPresent ? subject : null;
      const body = formatNotification(kind, nameOf(me?.partner, me?.couple), visibleSubject);
      const banner = { title: t('common.appName'), body, data: { id, kind, taskId, refId } };
      await claim(id, () =>
        isAllowed ? device.notifications.show(banner) : device.snackbar.show(body),
      );
    }
    const ids = notifications.map(({ id }) => id);
    await outbox.add(markWrite(ids, 'delivered'));
  }

  const getCachedNotifications = () => itemsOf(cache.client.getQueryData(NOTIFICATIONS_KEY)) ?? [];

  /** Removes from the tray those of `notifications` that were read, on this phone or another. */
  async function dismissReadNotifications(notifications) {
    const readIds = withUnsentMarks(notifications, outbox.store.getState().waiting)
      .filter(({ readAt }) => readAt)
      .map(({ id }) => id);
    if (readIds.length > 0) await device.notifications.dismissPresented(readIds);
  }

  async function showWhatIsWaiting() {
    const { items } = await api.get('/notifications');
    const isPending = (item) => !item.deliveredAt && getNotificationExpiryMs(item) > Date.now();
    await inTurn(show, items.filter(isPending).reverse());
    await dismissReadNotifications(items);
  }

  const subscriptions = [
    pushGateway.onReceive((notification) => {
      // The banner needs no fetch, so the rows that it is about are fetched first.
      cache.scheduleRefresh('notifications');
      return inTurn(show, [notification]).catch(untilNextConnection);
    }),
    // Dismissing at the read itself would cut short the banner of a notification that is read on
    // arrival, such as a nudge on its ride's screen.
    device.appState.onFocusChange(() =>
      dismissReadNotifications(getCachedNotifications()).catch(untilNextConnection),
    ),
  ];

  return {
    claim,
    catchUp: () => showWhatIsWaiting().catch(untilNextConnection),

    /** Returns the route for a tapped notification, or null. A push has only `id` and `kind`. */
    async resolveRoute(tapped) {
      const route = getNotificationRoute(tapped);
      if (route || tapped.taskId !== undefined) return route;
      const { id } = tapped;
      const cached = getCachedNotifications().find((item) => item.id === id);
      return getNotificationRoute(cached ?? (await api.get(`/notifications/${id}`)));
    },

    close() {
      isClosed = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
