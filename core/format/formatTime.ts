import { MINUTE_MS } from "../time/clock";

/** Formats `timeMs` as 24-hour hh:mm at `tzOffsetMin` minutes east of UTC. */
export function formatClockTime(timeMs: number, tzOffsetMin: number): string {
  return new Date(timeMs + tzOffsetMin * MINUTE_MS).toISOString().slice(11, 16);
}

/** Formats a duration as m:ss. */
export function formatCountdown(seconds: number): string {
  const wholeSeconds = Math.max(0, Math.ceil(seconds));
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, "0")}`;
}
