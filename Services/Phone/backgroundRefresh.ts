import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK = "refresh-plan";
const MINUTES_BETWEEN_RUNS = 120;

/** Call it as the bundle loads: iOS may start the app for this task alone. */
export const refreshInBackground = (refresh: () => Promise<void>): Promise<void> => {
  defineTask(TASK, () =>
    refresh().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return registerTaskAsync(TASK, { minimumInterval: MINUTES_BETWEEN_RUNS });
};

/*
Extends blocking and reminders while the app is closed, whenever iOS sees fit.
*/
