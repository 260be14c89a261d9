import { z } from "zod";
import { type Ticker, tickerSchema } from "@/core/prices/ticker";
import type { PersistedStore, Persistence } from "@/stores/persistence/createPersistence";

const MAX_RECENT_TICKERS = 8;

const stateSchema = z.object({ tickers: z.array(tickerSchema) });

export interface RecentSearchesStore extends PersistedStore<z.infer<typeof stateSchema>> {
  /** Puts a search result that the user chose at the top of the list. */
  recordTicker(ticker: Ticker): void;
  clearTickers(): void;
}

export function createRecentSearchesStore(persistence: Persistence): RecentSearchesStore {
  const store = persistence.createPersistedStore({
    key: "recentSearches",
    version: 1,
    schema: stateSchema,
    initialState: { tickers: [] },
  });
  return {
    ...store,
    recordTicker(ticker) {
      const otherTickers = store.getState().tickers.filter(({ id }) => id !== ticker.id);
      store.setState({ tickers: [ticker, ...otherTickers].slice(0, MAX_RECENT_TICKERS) });
    },
    clearTickers: () => store.setState({ tickers: [] }),
  };
}
