import { DAY_MS, MINUTE_MS } from "./clock";

/** Returns the epoch time of the latest 00:00 at `tzOffsetMin` minutes east of UTC. */
export function getLocalMidnightMs(nowMs: number, tzOffsetMin: number): number {
  const offsetMs = tzOffsetMin * MINUTE_MS;
  return Math.floor((nowMs + offsetMs) / DAY_MS) * DAY_MS - offsetMs;
}

/** Returns the calendar date, as YYYY-MM-DD, at `tzOffsetMin` minutes east of UTC. */
export function getLocalDate(nowMs: number, tzOffsetMin: number): string {
  return new Date(nowMs + tzOffsetMin * MINUTE_MS).toISOString().slice(0, 10);
}
