import type { Candle } from "./candle";

/**
 * Returns the price quoted at `midnightMs`: the open of the bar that starts then, else the last
 * close before it, else the first open after it. `candles` are oldest first. Returns null when
 * there is no candle or that price is not positive.
 */
export function getDayOpen(candles: readonly Candle[], midnightMs: number): number | null {
  const candle = candles.findLast(({ time }) => time <= midnightMs) ?? candles[0];
  if (!candle) return null;
  const price = candle.time < midnightMs ? candle.close : candle.open;
  return price > 0 ? price : null;
}
