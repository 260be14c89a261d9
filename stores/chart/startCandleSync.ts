import {
  catchError,
  combineLatest,
  defer,
  EMPTY,
  exhaustMap,
  filter,
  interval,
  map,
  merge,
  type Observable,
  type Subscription,
  switchMap,
  tap,
} from "rxjs";
import { applyQuote } from "@/core/chart/applyQuote";
import { getMissingSpanMs, type LoadContext, mergeLoadedCandles } from "@/core/chart/candleSeries";
import type { Candle } from "@/core/prices/candle";
import { TICK_MS } from "@/core/prices/deadline";
import { type RequestPriority, TickerNotFoundError } from "@/core/prices/priceSource";
import { getSourceId } from "@/core/prices/ticker";
import { MINUTE_MS, SECOND_MS } from "@/core/time/clock";
import { observeStore } from "../observeStore";
import type { Runtime } from "../runtime";
import { type CandleEntry, getCandleEntry, type SeriesId } from "./chartStore";

/** Quotes carry no volume and miss the extremes between them, so the source corrects the series. */
export const REFRESH_INTERVAL_MS = MINUTE_MS;
/** The minimum time between two requests after a failure or for missing candles. */
export const RETRY_INTERVAL_MS = 15 * SECOND_MS;

function followCandles({ services, stores }: Runtime, seriesId: SeriesId): Observable<unknown> {
  const { clock, priceSources } = services;
  const { tickerId } = seriesId;
  const getEntry = (): CandleEntry => getCandleEntry(stores.chart.getState(), seriesId);
  const getLoadContext = (): LoadContext => ({
    interval: seriesId.interval,
    nowMs: clock.getNowMs(),
  });
  let requestedAt: number | null = null;

  /** Returns false if candles are missing before the quote. */
  function applyLatestQuote(): boolean {
    const { series } = getEntry();
    const quote = stores.quotes.getState().quotesById[tickerId];
    if (!series || !quote) return true;
    const nextSeries = applyQuote(series, quote, seriesId.interval);
    if (nextSeries) stores.chart.updateEntry(seriesId, { series: nextSeries });
    return nextSeries !== null;
  }

  /** Returns the priority of the request that is due, or null if none is. */
  function getDuePriority(isComplete: boolean): RequestPriority | null {
    const { status, series } = getEntry();
    const isUrgent = !isComplete || status === "loading" || status === "failed";
    const ageMs = Math.abs(clock.getNowMs() - (requestedAt ?? series?.loadedAt ?? 0));
    if (requestedAt === null) {
      return isUrgent || ageMs >= REFRESH_INTERVAL_MS ? "interactive" : null;
    }
    if (isUrgent) return ageMs >= RETRY_INTERVAL_MS ? "interactive" : null;
    return ageMs >= REFRESH_INTERVAL_MS ? "background" : null;
  }

  function handleCandles(candles: Candle[]): void {
    const series = mergeLoadedCandles(getEntry().series, candles, getLoadContext());
    stores.chart.updateEntry(seriesId, { status: "loaded", series });
    applyLatestQuote();
  }

  function loadCandles(priority: RequestPriority): Observable<unknown> {
    const source = priceSources[getSourceId(tickerId)];
    const spanMs = getMissingSpanMs(getEntry().series, getLoadContext());
    requestedAt = clock.getNowMs();
    return defer(() => source.getCandles(tickerId, seriesId.interval, priority, spanMs)).pipe(
      tap(handleCandles),
      catchError((error) => {
        // The chart is still current after a failed refresh, so the user is not told of it.
        if (priority === "background") return EMPTY;
        const status = error instanceof TickerNotFoundError ? "notFound" : "failed";
        stores.chart.updateEntry(seriesId, { status });
        return EMPTY;
      }),
    );
  }

  if (getEntry().status === "failed") stores.chart.updateEntry(seriesId, { status: "loading" });
  const quote$ = observeStore(stores.quotes, (state) => state.quotesById[tickerId]);
  return merge(quote$, interval(TICK_MS)).pipe(
    map(applyLatestQuote),
    map(getDuePriority),
    filter((priority) => priority !== null),
    exhaustMap(loadCandles),
  );
}

/** Keeps one series in the chart store current while the app is in the foreground. */
export function startCandleSync(runtime: Runtime, seriesId: SeriesId): Subscription {
  const { isActive$, isOnline$ } = runtime.services.device;
  // A change of connectivity restarts the sync, so that recovery does not wait for the retry.
  return combineLatest([isActive$, isOnline$])
    .pipe(switchMap(([isActive]) => (isActive ? followCandles(runtime, seriesId) : EMPTY)))
    .subscribe();
}
