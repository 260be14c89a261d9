import { useEffect } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";
import type { Quote } from "@/core/prices/quote";
import { useStores } from "./useRuntime";

/** A quote without `updatedAt`, which changes on every heartbeat and would force a render. */
export interface DisplayQuote extends Omit<Quote, "updatedAt"> {
  /** When the price was last confirmed. Null while it is current. */
  staleSince: number | null;
}

/** Returns the latest quote, marked stale at once when the phone is offline. */
export function useQuote(tickerId: string): DisplayQuote | undefined {
  return useStore(
    useStores().quotes,
    useShallow(({ quotesById, isOnline }) => {
      const quote = quotesById[tickerId];
      if (!quote) return undefined;
      const { updatedAt, ...fields } = quote;
      const stale = quote.stale || !isOnline;
      return { ...fields, stale, staleSince: stale ? updatedAt : null };
    }),
  );
}

/** Streams quotes for `tickerIds` while the component is mounted. The watchlist always streams. */
export function useQuoteSubscription(tickerIds: string[]): void {
  const { quotes } = useStores();
  const tickerIdsKey = tickerIds.join(" ");
  useEffect(
    () => quotes.retainTickers(tickerIdsKey.split(" ").filter(Boolean)),
    [quotes, tickerIdsKey],
  );
}

export function useIsOnline(): boolean {
  return useStore(useStores().quotes, (state) => state.isOnline);
}
