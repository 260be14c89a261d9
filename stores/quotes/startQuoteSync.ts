import {
  combineLatest,
  EMPTY,
  interval,
  map,
  Observable,
  of,
  type Subscription,
  switchMap,
} from "rxjs";
import { createQuoteTracker } from "@/core/prices/createQuoteTracker";
import { MINUTE_MS, SECOND_MS } from "@/core/time/clock";
import { observeStore } from "../observeStore";
import type { Runtime } from "../runtime";
import { createQuoteBatcher } from "./createQuoteBatcher";
import { loadQuoteCache, saveQuoteCache } from "./quoteCache";
import { trackConnectionStart } from "./trackConnectionStart";

const BATCH_INTERVAL_MS = SECOND_MS;

function observeNeededTickerIds({ stores }: Runtime): Observable<string[]> {
  return combineLatest([
    observeStore(stores.watchlist, ({ items }) => items.map((item) => item.ticker.id)),
    observeStore(stores.quotes, (state) => state.retainedTickerIds),
  ]).pipe(map(([watchedIds, retainedIds]) => [...new Set([...watchedIds, ...retainedIds.flat()])]));
}

/** Streams the quotes of `tickerIds$` into the store, and ages the others, while subscribed. */
function streamQuotes(runtime: Runtime, tickerIds$: Observable<string[]>): Observable<never> {
  const { services, stores } = runtime;
  return new Observable((subscriber) => {
    const tracker = createQuoteTracker({ sources: services.priceSources, clock: services.clock });
    const applyBatch = createQuoteBatcher(runtime, tracker);
    let tickerIds: string[] = [];

    subscriber.add(
      tickerIds$.subscribe((neededIds) => {
        tickerIds = neededIds;
        tracker.setTickerIds(neededIds);
      }),
    );
    subscriber.add(trackConnectionStart(stores.quotes, tickerIds$));
    subscriber.add(interval(BATCH_INTERVAL_MS).subscribe(() => applyBatch(tickerIds)));
    subscriber.add(interval(MINUTE_MS).subscribe(() => saveQuoteCache(runtime)));
    applyBatch(tickerIds);

    return () => {
      tracker.stop();
      saveQuoteCache(runtime);
    };
  });
}

/** Shows cached quotes at once, and streams while the app is in the foreground. */
export function startQuoteSync(runtime: Runtime): Subscription {
  const { isActive$, isOnline$ } = runtime.services.device;
  loadQuoteCache(runtime);
  const subscription = isOnline$.subscribe((isOnline) =>
    runtime.stores.quotes.setState({ isOnline }),
  );
  // Offline, the sources get no tickers, so that a reconnection does not wait for their backoff.
  subscription.add(
    combineLatest([isActive$, isOnline$])
      .pipe(
        switchMap(([isActive, isOnline]) => {
          if (!isActive) return EMPTY;
          return streamQuotes(runtime, isOnline ? observeNeededTickerIds(runtime) : of([]));
        }),
      )
      .subscribe(),
  );
  return subscription;
}
