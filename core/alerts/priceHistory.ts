import type { Candle } from "../prices/candle";
import { STALE_AFTER_MS } from "../prices/quote";
import { MINUTE_MS, SECOND_MS } from "../time/clock";
import { MAX_WINDOW_MIN } from "./alertRule";

export const MIN_SAMPLE_SPACING_MS = 5 * SECOND_MS;
const RETENTION_MS = MAX_WINDOW_MIN * MINUTE_MS;
/** The price of a sample that starts a period without data. */
const UNKNOWN_PRICE = Number.NaN;

export interface PriceSample {
  time: number;
  price: number;
}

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
  // Two arrays of numbers take a third of the memory of one array of objects.
  let times: number[] = [];
  let prices: number[] = [];
  let confirmedAt = Number.NEGATIVE_INFINITY;
  let hasNewGap = false;

  /** Returns the index of the last sample at or before `timeMs`, or -1. */
  function findIndexAt(timeMs: number): number {
    let low = 0;
    let high = times.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((times[middle] as number) <= timeMs) low = middle + 1;
      else high = middle;
    }
    return low - 1;
  }

  function getSample(index: number): PriceSample {
    return { time: times[index] ?? 0, price: prices[index] ?? UNKNOWN_PRICE };
  }

  function getSampleAt(timeMs: number): PriceSample | undefined {
    const sample = getSample(findIndexAt(timeMs));
    return Number.isNaN(sample.price) ? undefined : sample;
  }

  function appendSample(time: number, price: number): void {
    times.push(time);
    prices.push(price);
  }

  function deleteExpiredSamples(): void {
    const expiredCount = findIndexAt(confirmedAt - RETENTION_MS);
    times.splice(0, expiredCount);
    prices.splice(0, expiredCount);
  }

  return {
    recordPrice(price, nowMs) {
      if (nowMs <= confirmedAt) return;
      const last = getSample(times.length - 1);
      if (nowMs - confirmedAt > STALE_AFTER_MS) {
        if (times.length > 0) appendSample(confirmedAt + 1, UNKNOWN_PRICE);
        appendSample(nowMs, price);
        hasNewGap = true;
      } else if (price !== last.price && nowMs - last.time >= MIN_SAMPLE_SPACING_MS) {
        appendSample(nowMs, price);
      }
      confirmedAt = nowMs;
      deleteExpiredSamples();
    },

    getSampleAt,
    hasNewGap: () => hasNewGap,

    backfill(candles, delayMin) {
      const candleSamples = convertToSamples(candles, delayMin);
      // Minutes without trades have no candle, so the first candle ends every later gap.
      const coveredFrom = candleSamples[0]?.time ?? Number.POSITIVE_INFINITY;
      const samples = [
        ...times
          .map((_, index) => getSample(index))
          .filter(({ time, price }) => !Number.isNaN(price) || time < coveredFrom),
        ...candleSamples.filter(({ time }) => time <= confirmedAt && !getSampleAt(time)),
      ].sort((a, b) => a.time - b.time);
      times = samples.map(({ time }) => time);
      prices = samples.map(({ price }) => price);
      hasNewGap = false;
      deleteExpiredSamples();
    },

    getSampleCount: () => times.length,
  };
}
