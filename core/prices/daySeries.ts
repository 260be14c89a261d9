import { DAY_MS, MINUTE_MS } from "../time/clock";
import { type Candle, INTERVAL_MS } from "./candle";
import { getDayOpen } from "./getDayOpen";
import { DAY_SERIES_INTERVALS } from "./priceSource";
import type { Quote, SourceQuote } from "./quote";
import { getSourceId } from "./ticker";

const MAX_SPARKLINE_POINTS = 48;

export type DayFigures = Pick<Quote, "dayOpen" | "changePct" | "dayLow" | "dayHigh">;

export const MISSING_DAY_FIGURES: DayFigures = {
  dayOpen: null,
  changePct: null,
  dayLow: null,
  dayHigh: null,
};

/** Keeps one day of bars, and the bar before them, whose close can be a day open. */
export function trimDaySeries(series: Candle[]): Candle[] {
  const startMs = (series.at(-1)?.time ?? 0) - DAY_MS;
  const startIndex = series.findLastIndex(({ time }) => time <= startMs);
  return series.slice(Math.max(startIndex, 0));
}

/** Returns a series that ends with the price of `quote`, or `series` itself if it already does. */
export function extendDaySeries(series: Candle[], quote: SourceQuote): Candle[] {
  const lastBar = series.at(-1);
  if (!lastBar) return series;
  const { price } = quote;
  const barMs = INTERVAL_MS[DAY_SERIES_INTERVALS[getSourceId(quote.tickerId)]];
  const tradedAt = quote.updatedAt - quote.delayMin * MINUTE_MS;
  const time = Math.floor(tradedAt / barMs) * barMs;
  // The price of a closed market is the close of its last bar, however late it arrives.
  if (time > lastBar.time && !quote.isMarketClosed) {
    return trimDaySeries([...series, { time, open: price, high: price, low: price, close: price }]);
  }
  if (lastBar.close === price) return series;
  const high = Math.max(lastBar.high, price);
  const low = Math.min(lastBar.low, price);
  return [...series.slice(0, -1), { ...lastBar, high, low, close: price }];
}

export function getDayFigures(series: Candle[], price: number, midnightMs: number): DayFigures {
  const dayOpen = getDayOpen(series, midnightMs);
  if (dayOpen === null) return MISSING_DAY_FIGURES;
  let dayLow = price;
  let dayHigh = price;
  for (const bar of series) {
    if (bar.time < midnightMs) continue;
    dayLow = Math.min(dayLow, bar.low);
    dayHigh = Math.max(dayHigh, bar.high);
  }
  return { dayOpen, changePct: ((price - dayOpen) / dayOpen) * 100, dayLow, dayHigh };
}

/** Returns evenly spaced prices from the 24 hours that end with the last bar. */
export function buildSparkline(series: Candle[]): number[] {
  const startMs = (series.at(-1)?.time ?? 0) - DAY_MS;
  const bars = series.filter(({ time }) => time > startMs);
  if (!bars[0]) return [];
  const prices = [bars[0].open, ...bars.map(({ close }) => close)];
  if (prices.length <= MAX_SPARKLINE_POINTS) return prices;
  const step = (prices.length - 1) / (MAX_SPARKLINE_POINTS - 1);
  return Array.from({ length: MAX_SPARKLINE_POINTS }).flatMap(
    (_, index) => prices[Math.round(index * step)] ?? [],
  );
}
