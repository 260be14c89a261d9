export interface BackgroundTaskService {
  /**
   * Has iOS call `refresh` from time to time while the app is closed. Call it once, at the entry
   * and outside React: a background launch mounts no UI.
   */
  defineRefreshTask(refresh: () => Promise<void>): void;
}
