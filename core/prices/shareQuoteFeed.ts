import { filter, map, Observable, Subject } from "rxjs";
import type { PriceSource } from "./priceSource";
import type { SourceQuote } from "./quote";

export type QuoteListener = (quotes: SourceQuote[]) => void;

/** A provider's socket or poll loop. An empty set releases its timers and connections. */
export interface QuoteFeed {
  setTickerIds(tickerIds: string[]): void;
}

/**
 * Serves any number of subscribers from one feed that follows the union of their tickers. A new
 * subscriber first receives the quotes that the feed has already delivered for its tickers.
 */
export function shareQuoteFeed(
  createFeed: (onQuotes: QuoteListener) => QuoteFeed,
): PriceSource["subscribeToQuotes"] {
  const subscribedSets = new Set<Set<string>>();
  const latestQuotes = new Map<string, SourceQuote>();
  const quotes$ = new Subject<SourceQuote[]>();
  let isUpdateScheduled = false;

  const feed = createFeed((quotes) => {
    for (const quote of quotes) latestQuotes.set(quote.tickerId, quote);
    quotes$.next(quotes);
  });

  function updateFeed(): void {
    isUpdateScheduled = false;
    const union = new Set([...subscribedSets].flatMap((tickerIds) => [...tickerIds]));
    for (const tickerId of latestQuotes.keys()) {
      if (!union.has(tickerId)) latestQuotes.delete(tickerId);
    }
    feed.setTickerIds([...union]);
  }

  // Deferred, so that replacing one subscription with another reaches the feed as one change.
  function scheduleFeedUpdate(): void {
    if (isUpdateScheduled) return;
    isUpdateScheduled = true;
    Promise.resolve().then(updateFeed);
  }

  return (tickerIds) =>
    new Observable((subscriber) => {
      const tickerIdSet = new Set(tickerIds);
      subscribedSets.add(tickerIdSet);
      scheduleFeedUpdate();
      const knownQuotes = [...tickerIdSet].flatMap((tickerId) => latestQuotes.get(tickerId) ?? []);
      if (knownQuotes.length > 0) subscriber.next(knownQuotes);
      quotes$
        .pipe(
          map((quotes) => quotes.filter(({ tickerId }) => tickerIdSet.has(tickerId))),
          filter((quotes) => quotes.length > 0),
        )
        .subscribe(subscriber);
      return () => {
        subscribedSets.delete(tickerIdSet);
        scheduleFeedUpdate();
      };
    });
}
