import { z } from "zod";
import { MAX_ISLAND_TICKERS } from "@/core/island/registration";
import { type Ticker, tickerSchema } from "@/core/prices/ticker";
import type { PersistedStore, Persistence } from "@/stores/persistence/createPersistence";

export const MAX_WATCHLIST_TICKERS = 200;

const watchItemSchema = z.object({
  ticker: tickerSchema,
  onIsland: z.boolean(),
  addedAt: z.number(),
});

export type WatchItem = z.infer<typeof watchItemSchema>;

const stateSchema = z.object({
  /** In the user's manual order. */
  items: z
    .array(watchItemSchema)
    .max(MAX_WATCHLIST_TICKERS)
    .refine(
      (items) => new Set(items.map((item) => item.ticker.id)).size === items.length,
      "items must have distinct ticker ids",
    )
    .refine(
      (items) => getIslandTickerIds(items).length <= MAX_ISLAND_TICKERS,
      `at most ${MAX_ISLAND_TICKERS} items can have onIsland`,
    ),
});

export interface WatchlistStore extends PersistedStore<z.infer<typeof stateSchema>> {
  /** A new ticker goes on the island while the island has room. */
  addTicker(ticker: Ticker, nowMs: number): "added" | "duplicate" | "full";
  /** Puts a removed item back at `index`. */
  restoreItem(item: WatchItem, index: number): void;
  removeTicker(tickerId: string): void;
  moveItem(fromIndex: number, toIndex: number): void;
  /** Returns false, and changes nothing, when the island is full. */
  setOnIsland(tickerId: string, onIsland: boolean): boolean;
}

export function getIslandTickerIds(items: WatchItem[]): string[] {
  return items.filter((item) => item.onIsland).map((item) => item.ticker.id);
}

export function createWatchlistStore(persistence: Persistence): WatchlistStore {
  const store = persistence.createPersistedStore({
    key: "watchlist",
    version: 1,
    schema: stateSchema,
    initialState: { items: [] },
  });
  const getItems = (): WatchItem[] => store.getState().items;
  const hasIslandRoom = (): boolean => getIslandTickerIds(getItems()).length < MAX_ISLAND_TICKERS;

  function insertItem(item: WatchItem, index: number): "added" | "duplicate" | "full" {
    const items = [...getItems()];
    if (items.some(({ ticker }) => ticker.id === item.ticker.id)) return "duplicate";
    if (items.length >= MAX_WATCHLIST_TICKERS) return "full";
    items.splice(index, 0, { ...item, onIsland: item.onIsland && hasIslandRoom() });
    store.setState({ items });
    return "added";
  }

  return {
    ...store,
    addTicker: (ticker, nowMs) =>
      insertItem({ ticker, onIsland: true, addedAt: nowMs }, getItems().length),
    restoreItem: insertItem,

    removeTicker(tickerId) {
      store.setState({ items: getItems().filter((item) => item.ticker.id !== tickerId) });
    },

    moveItem(fromIndex, toIndex) {
      const items = [...getItems()];
      items.splice(toIndex, 0, ...items.splice(fromIndex, 1));
      store.setState({ items });
    },

    setOnIsland(tickerId, onIsland) {
      if (onIsland && !hasIslandRoom()) return false;
      const items = getItems().map((item) =>
        item.ticker.id === tickerId ? { ...item, onIsland } : item,
      );
      store.setState({ items });
      return true;
    },
  };
}
