import type { Candle } from "./candle";
import { getChangePct } from "./getChangePct";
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
  return { dayOpen, changePct: getChangePct(price, dayOpen), dayLow, dayHigh };
}

/** Returns at most one bar that, followed by a later bar, gives the same day figures as `bars`. */
export function condenseBars(bars: Candle[], midnightMs: number): Candle[] {
  const todayBars = bars.filter(({ time }) => time >= midnightMs);
  if (todayBars.length === 0) return bars.slice(-1);
  const { high, low, close } = todayBars.reduce(mergeCandles);
  return [{ time: midnightMs, open: getDayOpen(bars, midnightMs) ?? 0, high, low, close }];
}
