import { isNotificationEnabled, LIMITS, SECOND_MS } from '@kissmile/core';
import { QueryObserver } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { shallow } from 'zustand/vanilla/shallow';
import { createFormat } from '../../../i18n/format.js';
import {
  applyUnsentAccountWrites,
  ME_KEY,
  createProfilesQuery,
} from '../../profile/services/index.js';
import { createEventsQuery, EVENTS_KEY } from './eventQueries.js';
import { applyUnsentEventWrites } from './eventWrites.js';
import { planReminders } from './reminderPlan.js';

const STORAGE_KEY = 'reminders';
// Lets Home render first. The reminders from the last run are still pending meanwhile.
const LAUNCH_DELAY_MS = 2 * SECOND_MS;

const selectEventWrites = ({ waiting }) => waiting.filter(({ kind }) => kind.startsWith('event.'));

/** The waiting writes that can change the schedule: those to events and to the user's switches. */
const selectRelevantWrites = ({ waiting }) =>
  waiting.filter(({ kind }) => kind.startsWith('event.') || kind === 'profile.change');

function createNotification({ id, occurrence, dueMs }, format) {
  const { event, date, startAt } = occurrence;
  // "Today" and "Tomorrow" are relative to when the notification fires.
  const body = event.allDay ? format.relativeDate(date, dueMs) : format.dayAndTime(startAt, dueMs);
  return {
    title: event.title,
    body,
    dueMs,
    data: { id, kind: 'event_reminder', refId: event.id, date },
  };
}

/**
 * Keeps the phone's pending notifications equal to the calendar's next reminders, and reports their
 * ids to the server, which sends every reminder that is not among them.
 */
export async function openReminderScheduler({ device, userId, storage, api, cache, outbox }) {
  const { notifications } = device;
  const scheduleQueue = pLimit(1);
  // Separate, so that a hanging request does not delay scheduling.
  const reportQueue = pLimit(1);
  // What this run of the app has scheduled, as JSON by id, so that it skips unchanged reminders.
  const scheduledJsonById = new Map();
  let records = await storage.read(STORAGE_KEY);
  let reportedIds = records ? null : [];
  let isClosed = false;

  async function cancelAllExcept(retainedIds) {
    for (const id of await notifications.listScheduledIds()) {
      if (retainedIds.includes(id)) continue;
      await notifications.cancelScheduled(id);
      scheduledJsonById.delete(id);
    }
  }

  /** Returns records for the reminders that the system accepted. The server sends the others. */
  async function scheduleReminders(reminders, locale) {
    if (reminders.length === 0) return [];
    const format = createFormat(locale);
    const scheduledRecords = [];
    for (const reminder of reminders) {
      const { id, dueMs, occurrence } = reminder;
      const notification = createNotification(reminder, format);
      const json = JSON.stringify(notification);
      try {
        if (scheduledJsonById.get(id) !== json) await notifications.schedule(notification);
        scheduledJsonById.set(id, json);
        scheduledRecords.push({ id, eventId: occurrence.event.id, dueMs });
      } catch {
        scheduledJsonById.delete(id);
      }
    }
    return scheduledRecords;
  }

  async function updateSchedule() {
    const me = cache.client.getQueryData(ME_KEY);
    const serverEvents = me?.couple ? cache.client.getQueryData(EVENTS_KEY) : [];
    if (isClosed || !me || !serverEvents) return;
    const locale = device.readLocale();
    const { upcoming, pastRecords, retainedIds } = planReminders({
      events: applyUnsentEventWrites(serverEvents, selectEventWrites(outbox.store.getState())),
      records: records ?? [],
      userId,
      nowMs: Date.now(),
      timeZone: locale.timeZone,
    });
    const { user } = applyUnsentAccountWrites(me, outbox.store.getState().waiting);
    const isEnabled = isNotificationEnabled(user, 'event_reminder');
    const reminders = isEnabled && (await notifications.isAllowed()) ? upcoming : [];

    await cancelAllExcept([...retainedIds, ...reminders.map(({ id }) => id)]);
    const newRecords = [...pastRecords, ...(await scheduleReminders(reminders, locale))];
    if (JSON.stringify(newRecords) === JSON.stringify(records ?? [])) return;
    records = newRecords;
    await storage.write(STORAGE_KEY, records);
  }

  async function reportSchedule() {
    const ids = (records ?? []).map(({ id }) => id).slice(-LIMITS.localReminderIds);
    if (isClosed || shallow(ids, reportedIds)) return;
    // If the response is lost, it is unknown which list the server has.
    reportedIds = null;
    await api.request({ method: 'PUT', url: '/local-reminders', data: { ids } });
    reportedIds = ids;
  }

  async function syncReminders() {
    try {
      await scheduleQueue(updateSchedule);
      // A report that is still waiting will send the latest ids.
      if (reportQueue.pendingCount === 0) await reportQueue(reportSchedule);
    } catch {
      // Runs again at the next change, reconnect or background task.
    }
  }

  const eventsObserver = new QueryObserver(cache.client, {
    ...createEventsQuery(api),
    enabled: () => Boolean(cache.client.getQueryData(ME_KEY)?.couple),
    notifyOnChangeProps: ['data'],
  });
  const meObserver = new QueryObserver(cache.client, {
    ...createProfilesQuery(api),
    notifyOnChangeProps: ['data'],
  });
  const subscriptions = [
    meObserver.subscribe(syncReminders),
    eventsObserver.subscribe(syncReminders),
    outbox.store.subscribe((state, previousState) => {
      if (!shallow(selectRelevantWrites(state), selectRelevantWrites(previousState)))
        syncReminders();
    }),
    // Android applies a newly granted exact-alarm permission only to alarms that are set again.
    device.appState.onChange((isActive) => {
      if (!isActive) return;
      scheduledJsonById.clear();
      syncReminders();
    }),
  ];
  const launchTimer = setTimeout(syncReminders, LAUNCH_DELAY_MS);

  return {
    syncReminders,
    isScheduledLocally: (reminderId) => Boolean(records?.some(({ id }) => id === reminderId)),

    /** Resolves once no more notifications will be scheduled, so that the caller can cancel all. */
    close() {
      isClosed = true;
      clearTimeout(launchTimer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return scheduleQueue(() => {});
    },
  };
}
