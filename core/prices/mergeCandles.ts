import type { Candle } from "./candle";

/** Returns one bar that starts with `earlier` and ends with `later`. */
export function mergeCandles(earlier: Candle, later: Candle): Candle {
  return {
    time: earlier.time,
    open: earlier.open,
    high: Math.max(earlier.high, later.high),
    low: Math.min(earlier.low, later.low),
    close: later.close,
    volume: (earlier.volume ?? 0) + (later.volume ?? 0),
  };
}
