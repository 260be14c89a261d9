import {
  IDLE_SESSION,
  type IslandEvent,
  type IslandSession,
  islandSessionSchema,
  reduceIslandSession,
} from "@/core/island/islandSession";
import type { PersistedStore, Persistence } from "@/stores/persistence/createPersistence";

export interface IslandSessionStore extends PersistedStore<IslandSession> {
  dispatchEvent(event: IslandEvent): void;
}

export function createIslandSessionStore(persistence: Persistence): IslandSessionStore {
  const store = persistence.createPersistedStore({
    key: "islandSession",
    version: 1,
    schema: islandSessionSchema,
    initialState: IDLE_SESSION,
    isCache: true,
  });
  return {
    ...store,
    dispatchEvent: (event) =>
      store.setState((session) => reduceIslandSession(session, event), true),
  };
}
