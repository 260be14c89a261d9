import { countLots } from "@/core/portfolio/holding";
import type { Stores } from "../createStores";

/** Each is both a property of `Stores` and that store's storage key. */
export const BACKUP_STORE_KEYS = [
  "watchlist",
  "holdings",
  "alertRules",
  "feeds",
  "islandSettings",
  "preferences",
  "portfolioPreferences",
] as const;

export type BackupStoreKey = (typeof BACKUP_STORE_KEYS)[number];

export type BackupStates = { [Key in BackupStoreKey]: ReturnType<Stores[Key]["getState"]> };

export interface ContentCounts {
  tickerCount: number;
  holdingCount: number;
  lotCount: number;
  alertCount: number;
  customFeedCount: number;
}

/** `getState` must return a valid state of the store that has `key`. */
export function buildBackupStates(getState: (key: BackupStoreKey) => unknown): BackupStates {
  return Object.fromEntries(BACKUP_STORE_KEYS.map((key) => [key, getState(key)])) as BackupStates;
}

export function getBackupStates(stores: Stores): BackupStates {
  return buildBackupStates((key) => stores[key].getState());
}

export function countContents(states: BackupStates): ContentCounts {
  return {
    tickerCount: states.watchlist.items.length,
    holdingCount: states.holdings.holdings.length,
    lotCount: countLots(states.holdings.holdings),
    alertCount: states.alertRules.rules.length,
    customFeedCount: states.feeds.feeds.filter((feed) => !feed.builtIn).length,
  };
}
