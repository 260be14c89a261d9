import type { BackgroundTaskService } from "@/services/backgroundTaskService";

export interface FakeBackgroundTaskService extends BackgroundTaskService {
  /** Runs the task once, as iOS does at a time of its choosing. */
  runRefreshTask(): Promise<void>;
}

export function createFakeBackgroundTaskService(): FakeBackgroundTaskService {
  let refreshTask: (() => Promise<void>) | undefined;
  return {
    defineRefreshTask(refresh) {
      refreshTask = refresh;
    },
    async runRefreshTask() {
      await refreshTask?.();
    },
  };
}
