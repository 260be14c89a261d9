import { createStore, type StoreApi } from "zustand/vanilla";
import type { UnreadableEntry } from "../persistence/createPersistence";

export type StartupState =
  | { status: "loading" | "ready" | "storageFailed" }
  | { status: "unreadable"; entries: UnreadableEntry[] };

export interface StartupStore extends StoreApi<StartupState> {
  retryStartup(): void;
}

export function createStartupStore(): StartupStore {
  const store = createStore<StartupState>(() => ({ status: "loading" }));
  return { ...store, retryStartup: () => store.setState({ status: "loading" }, true) };
}
