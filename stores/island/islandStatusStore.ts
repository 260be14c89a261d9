import { createStore, type StoreApi } from "zustand/vanilla";
import type { RelayStatus } from "@/core/island/getIslandPhase";

interface IslandStatusState {
  areActivitiesEnabled: boolean;
  relayStatus: RelayStatus;
}

/** What the island depends on outside the app. It is checked again on every foreground. */
export type IslandStatusStore = StoreApi<IslandStatusState>;

export function createIslandStatusStore(): IslandStatusStore {
  return createStore<IslandStatusState>(() => ({
    areActivitiesEnabled: true,
    relayStatus: "unknown",
  }));
}
