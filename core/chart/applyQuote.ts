import { type Candle, type CandleInterval, INTERVAL_MS } from "../prices/candle";
import { mergeCandles } from "../prices/mergeCandles";
import { type Quote, STALE_AFTER_MS } from "../prices/quote";
import { getSourceId } from "../prices/ticker";
import { MINUTE_MS } from "../time/clock";
import type { CandleSeries } from "./candleSeries";

/**
 * Returns `series` with the price of `quote` in its last candle, or in a new one.
 * Returns null if prices may be missing between the two, so that the series must be loaded again.
 */
export function applyQuote(
  series: CandleSeries,
  quote: Quote,
  interval: CandleInterval,
): CandleSeries | null {
  const { completedCandles, lastCandle } = series;
  const { price, updatedAt } = quote;
  if (quote.stale || quote.isMarketClosed || updatedAt < lastCandle.time) return series;
  if (updatedAt - series.confirmedAt >= STALE_AFTER_MS) return null;

  const confirmed = { ...series, confirmedAt: Math.max(series.confirmedAt, updatedAt) };
  // A repeated price is no evidence of a trade: heartbeats continue through a lunch break.
  if (price === lastCandle.close) return confirmed;

  // Periods count from the last candle, because an exchange aligns its bars to its open.
  const tradedAt = updatedAt - quote.delayMin * MINUTE_MS;
  const periodCount = Math.floor((tradedAt - lastCandle.time) / INTERVAL_MS[interval]);
  const time = lastCandle.time + periodCount * INTERVAL_MS[interval];
  const trade: Candle = { time, open: price, high: price, low: price, close: price };
  if (periodCount <= 0) return { ...confirmed, lastCandle: mergeCandles(lastCandle, trade) };

  // After a pause, only the source knows where an exchange's next bar starts.
  if (periodCount > 1 && getSourceId(quote.tickerId) === "market") return null;
  return { ...confirmed, completedCandles: [...completedCandles, lastCandle], lastCandle: trade };
}
