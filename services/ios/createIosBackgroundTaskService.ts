import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import type { BackgroundTaskService } from "@/services/backgroundTaskService";

const TASK_NAME = "refresh-widgets";
/** The shortest interval that iOS accepts. It usually waits longer. */
const MINIMUM_INTERVAL_MIN = 15;

export function createIosBackgroundTaskService(): BackgroundTaskService {
  return {
    defineRefreshTask(refresh) {
      defineTask(TASK_NAME, () =>
        refresh().then(
          () => BackgroundTaskResult.Success,
          () => BackgroundTaskResult.Failed,
        ),
      );
      registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }).catch((error) =>
        console.warn(`could not register background task ${TASK_NAME}`, error),
      );
    },
  };
}
