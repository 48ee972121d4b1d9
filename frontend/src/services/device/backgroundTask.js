import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'leafwall-catch-up';
/** The least that Android allows. Both systems choose the real time themselves. */
const INTERVAL_MINUTES = 15;

export const backgroundTask = {
  /** Call it as the bundle loads: the system may start the app for this task alone. */
  define(work) {
    defineTask(TASK_NAME, () =>
      work().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
    return registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
  },
};
