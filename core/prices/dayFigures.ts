import type { Candle } from "./candle";
import { getDayOpen } from "./getDayOpen";
import { mergeCandles } from "./mergeCandles";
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
  return { dayOpen, changePct: ((price - dayOpen) / dayOpen) * 100, dayLow, dayHigh };
}

/** Returns at most two bars that give the same day figures as `bars`, at a fraction of the cost. */
export function condenseBars(bars: Candle[], midnightMs: number): Candle[] {
  const todayIndex = bars.findLastIndex(({ time }) => time < midnightMs) + 1;
  const barBeforeMidnight = bars[todayIndex - 1];
  const condensedBars = barBeforeMidnight ? [barBeforeMidnight] : [];
  const todayBars = bars.slice(todayIndex);
  return todayBars.length === 0
    ? condensedBars
    : [...condensedBars, todayBars.reduce(mergeCandles)];
}
