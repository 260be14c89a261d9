import { createStore, type StoreApi } from "zustand/vanilla";

interface IslandStatusState {
  areActivitiesEnabled: boolean;
  /** The outcome of the latest request to the relay since the app came to the foreground. */
  relayStatus: "unknown" | "accepted" | "refused" | "unreachable";
}

/** What the island depends on outside the app. It is checked again on every foreground. */
export type IslandStatusStore = StoreApi<IslandStatusState>;

export function createIslandStatusStore(): IslandStatusStore {
  return createStore<IslandStatusState>(() => ({
    areActivitiesEnabled: true,
    relayStatus: "unknown",
  }));
}
