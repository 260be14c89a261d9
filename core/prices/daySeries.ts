import { DAY_MS, MINUTE_MS } from "../time/clock";
import { type Candle, INTERVAL_MS } from "./candle";
import { accumulateRanges } from "./dayFigures";
import { type PackedCandles, packCandles, unpackCandles } from "./packedCandles";
import { DAY_SERIES_INTERVALS } from "./priceSource";
import type { SourceQuote } from "./quote";
import { getSourceId } from "./ticker";

const MAX_SPARKLINE_POINTS = 48;

/** Most prices change only `lastBar`, so whatever derives from the other fields can be cached. */
export interface DaySeries {
  /**
   * One day of bars, and the bar before them, whose close can be a day open. Their ranges are those
   * of `accumulateRanges`.
   */
  completedBars: PackedCandles;
  lastBar: Candle;
  /** The sparkline without its last point, which is the current price. */
  sparklineStart: number[];
}

function samplePrices(prices: number[], maxCount: number): number[] {
  if (prices.length <= maxCount) return prices;
  const step = prices.length / maxCount;
  return Array.from({ length: maxCount }).flatMap(
    (_, index) => prices[Math.floor(index * step)] ?? [],
  );
}

/** `bars` precede `lastBar`, oldest first. */
export function createDaySeries(bars: Candle[], lastBar: Candle): DaySeries {
  const dayStartIndex = bars.findLastIndex(({ time }) => time <= lastBar.time - DAY_MS) + 1;
  const opens = [...bars.slice(dayStartIndex), lastBar].map(({ open }) => open);
  return {
    completedBars: packCandles(accumulateRanges(bars.slice(Math.max(dayStartIndex - 1, 0)))),
    lastBar,
    sparklineStart: samplePrices(opens, MAX_SPARKLINE_POINTS - 1),
  };
}

/** Returns a series that ends with the price of `quote`, or `series` itself if it already does. */
export function extendDaySeries(series: DaySeries, quote: SourceQuote): DaySeries {
  const { completedBars, lastBar, sparklineStart } = series;
  const { price } = quote;
  const barMs = INTERVAL_MS[DAY_SERIES_INTERVALS[getSourceId(quote.tickerId)]];
  const tradedAt = quote.updatedAt - quote.delayMin * MINUTE_MS;
  const time = Math.floor(tradedAt / barMs) * barMs;
  // The price of a closed market is the close of its last bar, however late it arrives.
  if (time > lastBar.time && !quote.isMarketClosed) {
    const newBar = { time, open: price, high: price, low: price, close: price };
    return createDaySeries([...unpackCandles(completedBars), lastBar], newBar);
  }
  if (lastBar.close === price) return series;
  const high = Math.max(lastBar.high, price);
  const low = Math.min(lastBar.low, price);
  // V8 gives spread copies many different shapes, which slows down every function that reads bars.
  const extendedBar = { time: lastBar.time, open: lastBar.open, high, low, close: price };
  return { completedBars, lastBar: extendedBar, sparklineStart };
}
