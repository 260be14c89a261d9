import type { Persistence } from "@/stores/persistence/createPersistence";
import { createHoldingsAccessStore, createHoldingsLockStore } from "./holdingsLockStores";
import { createHoldingsStore } from "./holdingsStore";
import { createPortfolioPreferencesStore } from "./portfolioPreferencesStore";

export function createPortfolioStores(persistence: Persistence) {
  return {
    holdings: createHoldingsStore(persistence),
    portfolioPreferences: createPortfolioPreferencesStore(persistence),
    holdingsLock: createHoldingsLockStore(persistence),
    holdingsAccess: createHoldingsAccessStore(),
  };
}
