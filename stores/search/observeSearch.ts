import { catchError, map, Observable, of, switchMap, timer } from "rxjs";
import type { PriceSource } from "@/core/prices/priceSource";
import type { Ticker } from "@/core/prices/ticker";

const DEBOUNCE_MS = 200;

export interface SearchResult {
  status: "loading" | "loaded" | "failed";
  tickers: Ticker[];
}

/** Searches after a pause in typing. Unsubscribing aborts the request and drops its response. */
export function observeSearch(source: PriceSource, query: string): Observable<SearchResult> {
  const tickers$ = new Observable<Ticker[]>((subscriber) => {
    const controller = new AbortController();
    source.searchTickers(query, controller.signal).then(
      (tickers) => subscriber.next(tickers),
      (error) => subscriber.error(error),
    );
    return () => controller.abort();
  });
  return timer(DEBOUNCE_MS).pipe(
    switchMap(() => tickers$),
    map((tickers): SearchResult => ({ status: "loaded", tickers })),
    catchError(() => of<SearchResult>({ status: "failed", tickers: [] })),
  );
}
