import { createStore, type StoreApi } from "zustand/vanilla";
import { MISSING_DAY_FIGURES } from "@/core/prices/dayFigures";
import type { Quote } from "@/core/prices/quote";

interface QuotesState {
  quotesById: Record<string, Quote>;
  /** The offset whose midnight the quotes' day figures refer to. */
  tzOffsetMin: number;
  /** Tickers that mounted screens need, as one list for each screen. */
  retainedTickerIds: string[][];
  isOnline: boolean;
  /** True for the first seconds in the foreground, while an old price is not yet a failure. */
  isConnecting: boolean;
  /** Tickers that began streaming in the last seconds, whose first price may still be pending. */
  connectingTickerIds: string[];
}

export interface QuotesStore extends StoreApi<QuotesState> {
  /** Replaces the given quotes in one update, and does nothing for an empty list. */
  applyQuotes(quotes: Quote[]): void;
  /** Drops the day figures if they refer to the midnight of another offset. */
  setTzOffset(tzOffsetMin: number): void;
  /** Streams `tickerIds` until the returned function is called. */
  retainTickers(tickerIds: string[]): () => void;
}

export function createQuotesStore(): QuotesStore {
  const store = createStore<QuotesState>(() => ({
    quotesById: {},
    tzOffsetMin: 0,
    retainedTickerIds: [],
    isOnline: true,
    isConnecting: true,
    connectingTickerIds: [],
  }));
  return {
    ...store,

    applyQuotes(quotes) {
      if (quotes.length === 0) return;
      const quotesById = { ...store.getState().quotesById };
      for (const quote of quotes) quotesById[quote.tickerId] = quote;
      store.setState({ quotesById });
    },

    setTzOffset(tzOffsetMin) {
      const state = store.getState();
      if (tzOffsetMin === state.tzOffsetMin) return;
      const entries = Object.values(state.quotesById).map((quote) => [
        quote.tickerId,
        { ...quote, ...MISSING_DAY_FIGURES },
      ]);
      store.setState({ tzOffsetMin, quotesById: Object.fromEntries(entries) });
    },

    retainTickers(tickerIds) {
      store.setState((state) => ({ retainedTickerIds: [...state.retainedTickerIds, tickerIds] }));
      return () =>
        store.setState((state) => ({
          retainedTickerIds: state.retainedTickerIds.filter((ids) => ids !== tickerIds),
        }));
    },
  };
}
