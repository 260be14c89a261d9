import type { Candle } from "./candle";

/**
 * Candles without their volume, as one array of numbers. A `Candle` is up to seven heap objects,
 * and the relay holds a day of them per ticker, which every full garbage collection must visit.
 */
export type PackedCandles = Float64Array;

const FIELD_COUNT = 5;

export function packCandles(candles: Candle[]): PackedCandles {
  const packed = new Float64Array(candles.length * FIELD_COUNT);
  candles.forEach(({ time, open, high, low, close }, index) => {
    packed.set([time, open, high, low, close], index * FIELD_COUNT);
  });
  return packed;
}

/** Returns the candles from `startIndex` up to, but not including, `endIndex`. */
export function unpackCandles(
  packed: PackedCandles,
  startIndex = 0,
  endIndex = Number.POSITIVE_INFINITY,
): Candle[] {
  const candles: Candle[] = [];
  const end = Math.min(endIndex * FIELD_COUNT, packed.length);
  for (let start = startIndex * FIELD_COUNT; start < end; start += FIELD_COUNT) {
    candles.push({
      time: packed[start] as number,
      open: packed[start + 1] as number,
      high: packed[start + 2] as number,
      low: packed[start + 3] as number,
      close: packed[start + 4] as number,
    });
  }
  return candles;
}

/** Returns how many candles start before `timeMs`. The candles must be sorted by time. */
export function countCandlesBefore(packed: PackedCandles, timeMs: number): number {
  let low = 0;
  let high = packed.length / FIELD_COUNT;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((packed[middle * FIELD_COUNT] as number) < timeMs) low = middle + 1;
    else high = middle;
  }
  return low;
}
