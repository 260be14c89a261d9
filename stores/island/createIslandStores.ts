import type { Persistence } from "@/stores/persistence/createPersistence";
import { createFreeUsageStore, type FreeUsageStore } from "./freeUsageStore";
import { createIslandSessionStore, type IslandSessionStore } from "./islandSessionStore";
import { createIslandSettingsStore, type IslandSettingsStore } from "./islandSettingsStore";
import { createIslandStatusStore, type IslandStatusStore } from "./islandStatusStore";
import { createPendingDeletionsStore, type PendingDeletionsStore } from "./pendingDeletionsStore";
import { createRegistrationStore, type RegistrationStore } from "./registrationStore";

export interface IslandStores {
  islandSettings: IslandSettingsStore;
  islandSession: IslandSessionStore;
  islandStatus: IslandStatusStore;
  freeUsage: FreeUsageStore;
  registration: RegistrationStore;
  pendingDeletions: PendingDeletionsStore;
}

export function createIslandStores(persistence: Persistence): IslandStores {
  return {
    islandSettings: createIslandSettingsStore(persistence),
    islandSession: createIslandSessionStore(persistence),
    islandStatus: createIslandStatusStore(),
    freeUsage: createFreeUsageStore(persistence),
    registration: createRegistrationStore(persistence),
    pendingDeletions: createPendingDeletionsStore(persistence),
  };
}
