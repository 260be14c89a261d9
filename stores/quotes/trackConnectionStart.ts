import {
  debounceTime,
  filter,
  map,
  type Observable,
  pairwise,
  type Subscription,
  startWith,
  tap,
  timer,
} from "rxjs";
import { REQUEST_TIMEOUT_MS } from "@/core/http/fetchWithTimeout";
import type { QuotesStore } from "./quotesStore";

/**
 * Marks a new stream, and each ticker that joins it, as connecting for one request timeout.
 * A ticker that joins does not affect the others, so an outage stays visible.
 */
export function trackConnectionStart(
  quotes: QuotesStore,
  tickerIds$: Observable<string[]>,
): Subscription {
  function markConnecting(tickerIds: string[]): void {
    quotes.setState((state) => ({
      connectingTickerIds: [...state.connectingTickerIds, ...tickerIds],
    }));
  }

  quotes.setState({ isConnecting: true, connectingTickerIds: [] });
  const subscription = tickerIds$
    .pipe(
      startWith<string[]>([]),
      pairwise(),
      map(([previousIds, nextIds]) => nextIds.filter((id) => !previousIds.includes(id))),
      filter((addedIds) => addedIds.length > 0),
      tap(markConnecting),
      debounceTime(REQUEST_TIMEOUT_MS),
    )
    .subscribe(() => quotes.setState({ connectingTickerIds: [] }));
  subscription.add(
    timer(REQUEST_TIMEOUT_MS).subscribe(() => quotes.setState({ isConnecting: false })),
  );
  return subscription;
}
