import { type Observable, Subject, type Subscription } from "rxjs";
import type { Clock } from "../time/clock";
import { createSeriesLoader } from "./createSeriesLoader";
import { createTrackedTicker, type TrackedTicker } from "./createTrackedTicker";
import type { PriceSource } from "./priceSource";
import type { Quote, SourceQuote } from "./quote";
import { getSourceId, SOURCE_IDS, type SourceId } from "./ticker";

export interface QuoteTracker {
  /** Replaces the tracked set. Tickers that stay keep their state; new ones load in this order. */
  setTickerIds(tickerIds: Iterable<string>): void;
  /**
   * Returns undefined before the first price. Consecutive calls for one ticker and offset return the
   * same object while nothing changed.
   */
  getQuote(tickerId: string, tzOffsetMin: number): Quote | undefined;
  /** Every accepted price or confirmation. Completes on `stop`. */
  sourceQuotes$: Observable<SourceQuote[]>;
  stop(): void;
}

export interface QuoteTrackerOptions {
  sources: Record<SourceId, PriceSource>;
  clock: Clock;
}

interface SourceTracker {
  tickers: ReadonlyMap<string, TrackedTicker>;
  setTickerIds(tickerIds: string[]): void;
}

function createSourceTracker(
  source: PriceSource,
  clock: Clock,
  acceptedQuotes$: Subject<SourceQuote[]>,
): SourceTracker {
  const tickers = new Map<string, TrackedTicker>();
  const seriesLoader = createSeriesLoader(source, clock);
  let subscription: Subscription | undefined;

  function acceptQuote(quote: SourceQuote): boolean {
    const ticker = tickers.get(quote.tickerId);
    if (!ticker?.acceptQuote(quote)) return false;
    // Only a price triggers a lookup, so unknown symbols and failing sources cause none.
    seriesLoader.requestSeries(quote.tickerId);
    return true;
  }

  function handleQuotes(quotes: SourceQuote[]): void {
    const acceptedQuotes = quotes.filter(acceptQuote);
    if (acceptedQuotes.length > 0) acceptedQuotes$.next(acceptedQuotes);
  }

  function setTickerIds(tickerIds: string[]): void {
    const tickerIdSet = new Set(tickerIds);
    const addedIds = [...tickerIdSet].filter((tickerId) => !tickers.has(tickerId));
    const removedIds = [...tickers.keys()].filter((tickerId) => !tickerIdSet.has(tickerId));
    if (addedIds.length === 0 && removedIds.length === 0) return;
    // Reversed, so that tickers added together load their series in the order given.
    for (const tickerId of addedIds.reverse()) {
      const ticker = createTrackedTicker();
      tickers.set(tickerId, ticker);
      seriesLoader.addTicker(tickerId, ticker);
    }
    for (const tickerId of removedIds) {
      tickers.delete(tickerId);
      seriesLoader.removeTicker(tickerId);
    }
    subscription?.unsubscribe();
    if (tickers.size === 0) return;
    subscription = source.subscribeToQuotes([...tickerIdSet]).subscribe(handleQuotes);
  }

  return { tickers, setTickerIds };
}

/** Turns the sources' prices into quotes for display, at any time zone offset. */
export function createQuoteTracker({ sources, clock }: QuoteTrackerOptions): QuoteTracker {
  const acceptedQuotes$ = new Subject<SourceQuote[]>();
  const trackers: Record<SourceId, SourceTracker> = {
    crypto: createSourceTracker(sources.crypto, clock, acceptedQuotes$),
    market: createSourceTracker(sources.market, clock, acceptedQuotes$),
  };
  let isStopped = false;

  function setTickerIds(tickerIds: Iterable<string>): void {
    if (isStopped) return;
    const allIds = [...tickerIds];
    for (const sourceId of SOURCE_IDS) {
      trackers[sourceId].setTickerIds(allIds.filter((id) => getSourceId(id) === sourceId));
    }
  }

  return {
    setTickerIds,
    getQuote: (tickerId, tzOffsetMin) =>
      trackers[getSourceId(tickerId)].tickers
        .get(tickerId)
        ?.getQuote(tzOffsetMin, clock.getNowMs()),
    sourceQuotes$: acceptedQuotes$.asObservable(),
    stop() {
      setTickerIds([]);
      isStopped = true;
      acceptedQuotes$.complete();
    },
  };
}
