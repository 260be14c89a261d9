import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { PersistedStore, Persistence } from "@/stores/persistence/createPersistence";

const lockSchema = z.object({ isEnabled: z.boolean() });

/** A setting of this phone. It is not in the backup file, so a restore cannot turn it off. */
export function createHoldingsLockStore(
  persistence: Persistence,
): PersistedStore<z.infer<typeof lockSchema>> {
  return persistence.createPersistedStore({
    key: "holdingsLock",
    version: 1,
    schema: lockSchema,
    initialState: { isEnabled: false },
  });
}

interface HoldingsAccessState {
  /** The user has authenticated since the app last came to the foreground. */
  isAuthenticated: boolean;
  isObscured: boolean;
}

export function createHoldingsAccessStore(): StoreApi<HoldingsAccessState> {
  return createStore<HoldingsAccessState>(() => ({ isAuthenticated: false, isObscured: false }));
}
