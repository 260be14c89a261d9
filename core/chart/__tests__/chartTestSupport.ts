import fc from "fast-check";
import { MINUTE_MS } from "../../time/clock";
import { buildChartLayout } from "../chartLayout";

/** Wednesday 2027-01-13, 09:30 in New York. */
export const OPEN_MS = Date.UTC(2027, 0, 13, 14, 30);

export const PROPERTY_OPTIONS = { seed: 4, numRuns: 150 };

export const LAYOUT = buildChartLayout({
  width: 361,
  pricePattern: "000.00",
  hasVolume: true,
  fontScale: 1,
  pixelRatio: 3,
});

export const getNewYorkOffsetMin = (timeMs) => -new Date(timeMs).getTimezoneOffset();

export function buildCandle(time, overrides = {}) {
  return { time, open: 100, high: 102, low: 99, close: 101, volume: 10, ...overrides };
}

/** Oldest first. */
export function buildCandles(count, startMs = OPEN_MS, intervalMs = MINUTE_MS) {
  return Array.from({ length: count }, (_, index) => buildCandle(startMs + index * intervalMs));
}

export function buildSeries(candles, loadedAt) {
  return {
    completedCandles: candles.slice(0, -1),
    lastCandle: candles.at(-1),
    loadedAt,
    lastLoadedTime: candles.at(-1).time,
    confirmedAt: loadedAt,
  };
}

export const arbitraryNumber = (min, max) => fc.double({ min, max, noNaN: true });
