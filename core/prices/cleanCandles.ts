import type { Candle } from "./candle";

function isValidCandle({ time, open, high, low, close }: Candle): boolean {
  const prices = [open, high, low, close];
  return Number.isFinite(time) && prices.every((price) => Number.isFinite(price) && price > 0);
}

function widenToBody(candle: Candle): Candle {
  const prices = [candle.open, candle.high, candle.low, candle.close];
  return { ...candle, high: Math.max(...prices), low: Math.min(...prices) };
}

/**
 * Returns the candles with positive prices, oldest first and one per time (the last one given),
 * each with a high and low that contain its open and close.
 */
export function cleanCandles(candles: Candle[]): Candle[] {
  const candleByTime = new Map(
    candles.filter(isValidCandle).map((candle) => [candle.time, candle]),
  );
  return [...candleByTime.values()].sort((a, b) => a.time - b.time).map(widenToBody);
}
