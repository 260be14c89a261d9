import type { Candle } from "./candle";
import { getChangePct } from "./getChangePct";
import { getDayOpen } from "./getDayOpen";
import { countCandlesBefore, type PackedCandles, unpackCandles } from "./packedCandles";
import type { Quote } from "./quote";

export type DayFigures = Pick<Quote, "dayOpen" | "changePct" | "dayLow" | "dayHigh">;

export const MISSING_DAY_FIGURES: DayFigures = {
  dayOpen: null,
  changePct: null,
  dayLow: null,
  dayHigh: null,
};

export function getDayFigures(bars: Candle[], price: number, midnightMs: number): DayFigures {
  const dayOpen = getDayOpen(bars, midnightMs);
  if (dayOpen === null) return MISSING_DAY_FIGURES;
  let dayLow = price;
  let dayHigh = price;
  for (const bar of bars) {
    if (bar.time < midnightMs) continue;
    dayLow = Math.min(dayLow, bar.low);
    dayHigh = Math.max(dayHigh, bar.high);
  }
  return { dayOpen, changePct: getChangePct(price, dayOpen), dayLow, dayHigh };
}

/** Widens the range of each bar to cover all later bars, so that one bar gives a day's range. */
export function accumulateRanges(bars: Candle[]): Candle[] {
  let high = Number.NEGATIVE_INFINITY;
  let low = Number.POSITIVE_INFINITY;
  const newestFirst = [...bars].reverse().map((bar) => {
    high = Math.max(high, bar.high);
    low = Math.min(low, bar.low);
    return { time: bar.time, open: bar.open, high, low, close: bar.close };
  });
  return newestFirst.reverse();
}

/**
 * Returns the last bar before `midnightMs` and the first one from then on. With the ranges of
 * `accumulateRanges`, these two give the same day figures as all of `bars`.
 */
export function selectMidnightBars(bars: PackedCandles, midnightMs: number): Candle[] {
  const index = countCandlesBefore(bars, midnightMs);
  return unpackCandles(bars, Math.max(index - 1, 0), index + 1);
}
