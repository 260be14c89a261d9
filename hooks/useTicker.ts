import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";
import { getTickerFromQuote } from "@/core/prices/quote";
import type { Ticker } from "@/core/prices/ticker";
import { useStores } from "./useRuntime";

/** Returns the ticker from the watchlist or from its quote. A link carries only the id. */
export function useTicker(tickerId: string): Ticker | undefined {
  const { watchlist, quotes } = useStores();
  const watchedTicker = useStore(
    watchlist,
    ({ items }) => items.find((item) => item.ticker.id === tickerId)?.ticker,
  );
  const quotedTicker = useStore(
    quotes,
    useShallow(({ quotesById }) => {
      const quote = quotesById[tickerId];
      return quote && getTickerFromQuote(quote);
    }),
  );
  return watchedTicker ?? quotedTicker;
}
