import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';

const TASK = 'kissmile.sync';
const PUSH_TASK = 'kissmile.push';
const SHORTEST_INTERVAL_MINUTES = 15;

export const background = {
  /** Call while the bundle loads: a launch in the background drops a task it finds undefined. */
  onWake(work) {
    TaskManager.defineTask(TASK, async () => {
      await work();
      return BackgroundTask.BackgroundTaskResult.Success;
    });
  },

  /** Like `onWake`, for an incoming push. iOS throttles these, and skips a force-quit app. */
  onPush(handler) {
    TaskManager.defineTask(PUSH_TASK, async () => {
      await handler();
      return Notifications.BackgroundNotificationTaskResult.NewData;
    });
  },

  async registerTasks() {
    await Notifications.registerTaskAsync(PUSH_TASK);
    await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES });
  },
};
