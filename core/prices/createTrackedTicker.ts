import { MINUTE_MS } from "../time/clock";
import { getLocalMidnightMs } from "../time/localDay";
import type { Candle } from "./candle";
import {
  type DayFigures,
  getDayFigures,
  MISSING_DAY_FIGURES,
  selectMidnightBars,
} from "./dayFigures";
import { createDaySeries, type DaySeries, extendDaySeries } from "./daySeries";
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

function hasSameValues(a: number[], b: number[]): boolean {
  return a.length === b.length && a.every((value, index) => value === b[index]);
}

/** Lists each field, because spreading two objects is much slower on this hot path. */
function buildQuote(
  source: SourceQuote,
  figures: DayFigures,
  sparkline: number[],
  stale: boolean,
): Quote {
  return {
    tickerId: source.tickerId,
    name: source.name,
    kind: source.kind,
    price: source.price,
    currency: source.currency,
    precision: source.precision,
    isMarketClosed: source.isMarketClosed,
    delayMin: source.delayMin,
    updatedAt: source.updatedAt,
    dayOpen: figures.dayOpen,
    changePct: figures.changePct,
    dayLow: figures.dayLow,
    dayHigh: figures.dayHigh,
    sparkline,
    stale,
  };
}

export function createTrackedTicker(): TrackedTicker {
  let sourceQuote: SourceQuote | undefined;
  let series: DaySeries | undefined;
  let sparkline: number[] = [];
  /** The time of the last price before a gap in the series. */
  let gapStartAt: number | undefined;
  // Only the last quote is kept: in the relay, one per offset costs more to collect than to build.
  let lastQuote: Quote | undefined;
  let lastMidnightMs = 0;

  function replaceSeries(nextSeries: DaySeries): void {
    if (nextSeries === series) return;
    series = nextSeries;
    const nextSparkline = [...series.sparklineStart, series.lastBar.close];
    if (!hasSameValues(nextSparkline, sparkline)) sparkline = nextSparkline;
  }

  function computeFigures(price: number, midnightMs: number): DayFigures {
    const isMidnightInGap = gapStartAt !== undefined && gapStartAt < midnightMs;
    if (!series || isMidnightInGap) return MISSING_DAY_FIGURES;
    const bars = selectMidnightBars(series.completedBars, midnightMs);
    bars.push(series.lastBar);
    return getDayFigures(bars, price, midnightMs);
  }

  return {
    acceptQuote(quote) {
      if (quote === sourceQuote || !(quote.price > 0)) return false;
      if (sourceQuote && Math.abs(quote.updatedAt - sourceQuote.updatedAt) > MAX_PAUSE_MS) {
        gapStartAt ??= sourceQuote.updatedAt;
      }
      sourceQuote = quote;
      lastQuote = undefined;
      if (series) replaceSeries(extendDaySeries(series, quote));
      return true;
    },

    isSeriesNeeded: () => sourceQuote !== undefined && (!series || gapStartAt !== undefined),

    setSeries(candles) {
      const lastBar = candles.at(-1);
      if (!sourceQuote || !lastBar) return;
      gapStartAt = undefined;
      lastQuote = undefined;
      replaceSeries(extendDaySeries(createDaySeries(candles.slice(0, -1), lastBar), sourceQuote));
    },

    getQuote(tzOffsetMin, nowMs) {
      if (!sourceQuote) return undefined;
      const stale = isQuoteStale(sourceQuote, nowMs);
      // A stale price keeps the change of its own day, because today's is unknown.
      const midnightMs = getLocalMidnightMs(stale ? sourceQuote.updatedAt : nowMs, tzOffsetMin);
      if (lastQuote?.stale !== stale || lastMidnightMs !== midnightMs) {
        const figures = computeFigures(sourceQuote.price, midnightMs);
        lastQuote = buildQuote(sourceQuote, figures, sparkline, stale);
        lastMidnightMs = midnightMs;
      }
      return lastQuote;
    },
  };
}
