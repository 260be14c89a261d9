import { MINUTE_MS } from "../time/clock";
import { getLocalMidnightMs } from "../time/localDay";
import type { Candle } from "./candle";
import {
  buildSparkline,
  type DayFigures,
  extendDaySeries,
  getDayFigures,
  MISSING_DAY_FIGURES,
  trimDaySeries,
} from "./daySeries";
import { isQuoteStale } from "./isQuoteStale";
import type { Quote, SourceQuote } from "./quote";

/** A longer pause between two prices leaves a gap in the series. Closed markets pause 1 minute. */
const MAX_PAUSE_MS = 3 * MINUTE_MS;

/** The state of one ticker, from which the quote for any time zone offset is derived. */
export interface TrackedTicker {
  /** Returns false when `quote` has no usable price or is the current quote. */
  acceptQuote(quote: SourceQuote): boolean;
  /** True once there is a price, while the series is missing or has a gap. */
  isSeriesNeeded(): boolean;
  setSeries(series: Candle[]): void;
  getQuote(tzOffsetMin: number, nowMs: number): Quote | undefined;
}

interface CachedQuote {
  sourceQuote: SourceQuote;
  series: Candle[];
  midnightMs: number;
  figures: DayFigures;
  quote: Quote;
}

function hasSameValues(a: number[], b: number[]): boolean {
  return a.length === b.length && a.every((value, index) => value === b[index]);
}

export function createTrackedTicker(): TrackedTicker {
  const cacheByOffset = new Map<number, CachedQuote>();
  let sourceQuote: SourceQuote | undefined;
  let series: Candle[] = [];
  let sparkline: number[] = [];
  /** The time of the last price before a gap in the series. */
  let gapStartAt: number | undefined;

  function replaceSeries(nextSeries: Candle[]): void {
    if (nextSeries === series) return;
    series = nextSeries;
    const nextSparkline = buildSparkline(series);
    if (!hasSameValues(nextSparkline, sparkline)) sparkline = nextSparkline;
  }

  function computeFigures(price: number, midnightMs: number): DayFigures {
    const isMidnightInGap = gapStartAt !== undefined && gapStartAt < midnightMs;
    return isMidnightInGap ? MISSING_DAY_FIGURES : getDayFigures(series, price, midnightMs);
  }

  return {
    acceptQuote(quote) {
      if (quote === sourceQuote || !(quote.price > 0)) return false;
      if (sourceQuote && Math.abs(quote.updatedAt - sourceQuote.updatedAt) > MAX_PAUSE_MS) {
        gapStartAt ??= sourceQuote.updatedAt;
        cacheByOffset.clear();
      }
      sourceQuote = quote;
      replaceSeries(extendDaySeries(series, quote));
      return true;
    },

    isSeriesNeeded: () =>
      sourceQuote !== undefined && (series.length === 0 || gapStartAt !== undefined),

    setSeries(candles) {
      if (!sourceQuote) return;
      gapStartAt = undefined;
      replaceSeries(extendDaySeries(trimDaySeries(candles), sourceQuote));
    },

    getQuote(tzOffsetMin, nowMs) {
      if (!sourceQuote) return undefined;
      const stale = isQuoteStale(sourceQuote, nowMs);
      // A stale price keeps the change of its own day, because today's is unknown.
      const midnightMs = getLocalMidnightMs(stale ? sourceQuote.updatedAt : nowMs, tzOffsetMin);
      const cached = cacheByOffset.get(tzOffsetMin);
      const hasSameFigures =
        cached?.series === series &&
        cached.midnightMs === midnightMs &&
        cached.sourceQuote.price === sourceQuote.price;
      if (hasSameFigures && cached.sourceQuote === sourceQuote && cached.quote.stale === stale) {
        return cached.quote;
      }
      const figures = hasSameFigures
        ? cached.figures
        : computeFigures(sourceQuote.price, midnightMs);
      const quote = { ...sourceQuote, ...figures, sparkline, stale };
      cacheByOffset.set(tzOffsetMin, { sourceQuote, series, midnightMs, figures, quote });
      return quote;
    },
  };
}
