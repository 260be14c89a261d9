import { DAY_MS, HOUR_MS, MINUTE_MS } from "../time/clock";

/** Each period is a multiple of the one before, so that labels of one rank are evenly spaced. */
const PERIODS_MS = [
  ...[1, 5, 15, 30].map((minutes) => minutes * MINUTE_MS),
  ...[1, 3, 6, 12].map((hours) => hours * HOUR_MS),
  ...[1, 2, 4, 8, 16].map((days) => days * DAY_MS),
];

/** A candle of this rank or higher is the first of its local day. */
export const DAY_RANK = PERIODS_MS.indexOf(DAY_MS);

/** Returns the index of the longest period that starts between the two times, or -1 if none does. */
export function getTimeRank(localTime: number, previousLocalTime: number): number {
  return PERIODS_MS.findLastIndex(
    (periodMs) => Math.floor(localTime / periodMs) !== Math.floor(previousLocalTime / periodMs),
  );
}
