import { type IslandSettings, islandSettingsSchema } from "@/core/island/registration";
import type { PersistedStore, Persistence } from "@/stores/persistence/createPersistence";

export interface IslandSettingsStore extends PersistedStore<IslandSettings> {
  updateSettings(changes: Partial<IslandSettings>): void;
}

export function createIslandSettingsStore(persistence: Persistence): IslandSettingsStore {
  const store = persistence.createPersistedStore<IslandSettings>({
    key: "islandSettings",
    version: 1,
    schema: islandSettingsSchema,
    initialState: { pillMode: "priceChange", rotateSec: 10, newsTakeover: true, newsNotify: false },
  });
  return { ...store, updateSettings: (changes) => store.setState(changes) };
}
