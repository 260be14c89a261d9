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

export function unpackCandles(packed: PackedCandles): Candle[] {
  const candles: Candle[] = [];
  for (let start = 0; start < packed.length; start += FIELD_COUNT) {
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
