import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'kissmile.sync';
const SHORTEST_INTERVAL_MINUTES = 15;

export const background = {
  /** Call while the bundle loads: a launch in the background drops a task it finds undefined. */
  onWake(work) {
    TaskManager.defineTask(TASK, async () => {
      await work();
      return BackgroundTask.BackgroundTaskResult.Success;
    });
  },

  schedule: () =>
    BackgroundTask.registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES }),
};
