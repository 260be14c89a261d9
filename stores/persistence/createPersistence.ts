import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStorage } from "@/services/keyValueStorage";
import { createWriteQueue } from "./createWriteQueue";
import {
  NewerVersionError,
  parseEnvelope,
  type StoreDefinition,
  serializeState,
} from "./storeDefinition";

const STAGING_KEY = "restoreStaging";
const stagingSchema = z.record(z.string(), z.string());

export interface PersistedStore<State> extends StoreApi<State> {
  definition: StoreDefinition<State>;
}

export interface UnreadableEntry {
  key: string;
  text: string;
  isNewerVersion: boolean;
}

export interface Persistence {
  status: StoreApi<{ hasWriteError: boolean }>;
  /** Creates a store whose whole state is saved on every change once `hydrateStores` succeeds. */
  createPersistedStore<State>(definition: StoreDefinition<State>): PersistedStore<State>;
  /** Loads every store, once. If any entry is unreadable, it returns those and enables no writes. */
  hydrateStores(): Promise<UnreadableEntry[]>;
  discardEntries(entries: UnreadableEntry[]): Promise<void>;
  /** Replaces several states, all or none, even if the app is killed meanwhile. */
  replaceStates(statesByKey: Record<string, unknown>): Promise<void>;
  /** Returns every store without `isKeptOnReset` to its initial state. */
  resetStores(): Promise<void>;
  /** Resolves to whether every change has been stored. */
  flushWrites(): Promise<boolean>;
}

export function createPersistence(storage: KeyValueStorage): Persistence {
  const stores: PersistedStore<unknown>[] = [];
  const status = createStore(() => ({ hasWriteError: false }));
  const queue = createWriteQueue(storage, (isSaved) => {
    if (status.getState().hasWriteError === isSaved) status.setState({ hasWriteError: !isSaved });
  });
  let isHydrated = false;
  // `startApp` and the background task can both ask for hydration.
  let pendingHydration: Promise<UnreadableEntry[]> | null = null;

  async function finishInterruptedReplacement(): Promise<void> {
    const stagingText = await storage.getItem(STAGING_KEY);
    if (stagingText === null) return;
    for (const [key, text] of Object.entries(stagingSchema.parse(JSON.parse(stagingText)))) {
      await storage.setItem(key, text);
    }
    await storage.removeItem(STAGING_KEY);
  }

  async function hydrateStore(store: PersistedStore<unknown>): Promise<UnreadableEntry[]> {
    const { key, isCache } = store.definition;
    const text = await storage.getItem(key);
    if (text === null) return [];
    try {
      store.setState(parseEnvelope(store.definition, JSON.parse(text)), true);
      return [];
    } catch (error) {
      return isCache ? [] : [{ key, text, isNewerVersion: error instanceof NewerVersionError }];
    }
  }

  async function hydrateAllStores(): Promise<UnreadableEntry[]> {
    await finishInterruptedReplacement();
    const unreadableEntries = (await Promise.all(stores.map(hydrateStore))).flat();
    isHydrated = unreadableEntries.length === 0;
    return unreadableEntries;
  }

  async function replaceStates(statesByKey: Record<string, unknown>): Promise<void> {
    const replacedStores = stores.filter(({ definition }) => definition.key in statesByKey);
    const stagedEntries = replacedStores.map(({ definition }) => [
      definition.key,
      serializeState(definition, statesByKey[definition.key]),
    ]);
    // An earlier replacement may still have the removal of its staging key queued.
    if (!(await queue.flushWrites())) throw new Error("storage rejected a pending write");
    await storage.setItem(STAGING_KEY, JSON.stringify(Object.fromEntries(stagedEntries)));
    for (const store of replacedStores) store.setState(statesByKey[store.definition.key], true);
    queue.enqueueWrite(STAGING_KEY, () => null);
    await queue.flushWrites();
  }

  return {
    status,
    replaceStates,
    flushWrites: queue.flushWrites,

    createPersistedStore<State>(definition: StoreDefinition<State>) {
      const store = { ...createStore(() => definition.initialState), definition };
      store.subscribe((state) => {
        if (isHydrated) queue.enqueueWrite(definition.key, () => serializeState(definition, state));
      });
      stores.push(store as PersistedStore<unknown>);
      return store;
    },

    hydrateStores() {
      if (isHydrated) return Promise.resolve([]);
      pendingHydration ??= hydrateAllStores().finally(() => {
        pendingHydration = null;
      });
      return pendingHydration;
    },

    async discardEntries(entries) {
      await Promise.all(entries.map(({ key }) => storage.removeItem(key)));
    },

    resetStores() {
      const definitions = stores.map((store) => store.definition);
      const initialEntries = definitions
        .filter((definition) => !definition.isKeptOnReset)
        .map((definition) => [definition.key, definition.initialState]);
      return replaceStates(Object.fromEntries(initialEntries));
    },
  };
}
