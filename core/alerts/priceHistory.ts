import type { Candle } from "../prices/candle";
import { STALE_AFTER_MS } from "../prices/quote";
import { MINUTE_MS, SECOND_MS } from "../time/clock";
import { MAX_WINDOW_MIN } from "./alertRule";
import { createSampleList, type PriceSample } from "./createSampleList";

export const MIN_SAMPLE_SPACING_MS = 5 * SECOND_MS;
const RETENTION_MS = MAX_WINDOW_MIN * MINUTE_MS;
/** The price of a sample that starts a period without data. */
const UNKNOWN_PRICE = Number.NaN;

/** One ticker's prices over the longest alert window. Each sample holds until the next one. */
export interface PriceHistory {
  /** Records that `price` is current at `nowMs`. A pause of over 30 s between calls is a gap. */
  recordPrice(price: number, nowMs: number): void;
  /** Returns the last sample at or before `timeMs`, or undefined if that time is in a gap. */
  getSampleAt(timeMs: number): PriceSample | undefined;
  /** Whether a gap has appeared since the last `backfill`. The time before the first price is one. */
  hasNewGap(): boolean;
  /** Fills the gaps from 1m candles, oldest first, of a feed that lags by `delayMin`. */
  backfill(candles: Candle[], delayMin: number): void;
  getSampleCount(): number;
}

function convertToSamples(candles: Candle[], delayMin: number): PriceSample[] {
  return candles
    .flatMap(({ time, open, close }) => [
      { time: time + delayMin * MINUTE_MS, price: open },
      { time: time + (delayMin + 1) * MINUTE_MS - 1, price: close },
    ])
    .filter(({ price }) => price > 0);
}

export function createPriceHistory(): PriceHistory {
  let samples = createSampleList();
  let confirmedAt = Number.NEGATIVE_INFINITY;
  let hasNewGap = false;

  function getSampleAt(timeMs: number): PriceSample | undefined {
    const sample = samples.findSampleAt(timeMs);
    return sample && !Number.isNaN(sample.price) ? sample : undefined;
  }

  return {
    recordPrice(price, nowMs) {
      if (nowMs <= confirmedAt) return;
      const last = samples.getLastSample();
      if (!last || nowMs - confirmedAt > STALE_AFTER_MS) {
        if (last) samples.appendSample({ time: confirmedAt + 1, price: UNKNOWN_PRICE });
        samples.appendSample({ time: nowMs, price });
        hasNewGap = true;
      } else if (price !== last.price && nowMs - last.time >= MIN_SAMPLE_SPACING_MS) {
        samples.appendSample({ time: nowMs, price });
      }
      confirmedAt = nowMs;
      samples.deleteSupersededSamples(confirmedAt - RETENTION_MS);
    },

    getSampleAt,
    hasNewGap: () => hasNewGap,

    backfill(candles, delayMin) {
      const candleSamples = convertToSamples(candles, delayMin);
      // Minutes without trades have no candle, so the first candle ends every later gap.
      const coveredFrom = candleSamples[0]?.time ?? Number.POSITIVE_INFINITY;
      const mergedSamples = [
        ...samples
          .getSamples()
          .filter(({ time, price }) => !Number.isNaN(price) || time < coveredFrom),
        ...candleSamples.filter(({ time }) => time <= confirmedAt && !getSampleAt(time)),
      ].sort((a, b) => a.time - b.time);
      samples = createSampleList(mergedSamples);
      samples.deleteSupersededSamples(confirmedAt - RETENTION_MS);
      hasNewGap = false;
    },

    getSampleCount: () => samples.getSampleCount(),
  };
}
