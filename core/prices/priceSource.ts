import type { Observable } from "rxjs";
import type { Candle, CandleInterval } from "./candle";
import type { SourceQuote } from "./quote";
import type { SourceId, Ticker } from "./ticker";

/** A background request yields to the others and fails at once while the source rate-limits. */
export type RequestPriority = "interactive" | "background";

/** The bar length of each source's day series. Every time zone offset is a multiple of both. */
export const DAY_SERIES_INTERVALS = { crypto: "15m", market: "5m" } as const;

export interface PriceSource {
  /** Exact symbol matches come first. */
  searchTickers(query: string, signal?: AbortSignal): Promise<Ticker[]>;
  /** Omits tickers that the source does not know or has no price for. */
  getQuotes(tickerIds: string[]): Promise<SourceQuote[]>;
  /**
   * Oldest first, over `SPAN_DAYS[interval]`. `priority` defaults to "interactive". With `spanMs`,
   * a source that pages may return only that much, in fewer requests.
   */
  getCandles(
    tickerId: string,
    interval: CandleInterval,
    priority?: RequestPriority,
    spanMs?: number,
  ): Promise<Candle[]>;
  /** Recent bars, oldest first, that give the day open at any offset and the sparkline. */
  getDaySeries(tickerId: string): Promise<Candle[]>;
  /** Emits whenever prices are confirmed. It reconnects by itself and never errors. */
  subscribeToQuotes(tickerIds: string[]): Observable<SourceQuote[]>;
}

export interface CryptoSource extends PriceSource {
  /** Every listed coin, so that symbols can be matched without sending them anywhere. */
  listTickers(): Promise<Ticker[]>;
}

export interface PriceSources extends Record<SourceId, PriceSource> {
  crypto: CryptoSource;
}

/** The source answered that it does not list the ticker. */
export class TickerNotFoundError extends Error {
  constructor(tickerId: string) {
    super(`the source does not list tickerId ${tickerId}`);
    this.name = "TickerNotFoundError";
  }
}
