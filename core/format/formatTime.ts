import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { MINUTE_MS } from "../time/clock";
import { getLocalDate, getLocalMidnightMs } from "../time/localDay";
import { padTwoDigits } from "./padTwoDigits";

/** Formats `timeMs` as 24-hour hh:mm at `tzOffsetMin` minutes east of UTC. */
export function formatClockTime(timeMs: number, tzOffsetMin: number): string {
  const minutes = Math.floor((timeMs - getLocalMidnightMs(timeMs, tzOffsetMin)) / MINUTE_MS);
  return `${padTwoDigits(Math.floor(minutes / 60))}:${padTwoDigits(minutes % 60)}`;
}

/** Formats `timeMs` as hh:mm, preceded by the date if it is not on the day of `nowMs`. */
export function formatRecentTime(timeMs: number, nowMs: number, tzOffsetMin: number): string {
  const localDate = getLocalDate(timeMs, tzOffsetMin);
  const clockTime = formatClockTime(timeMs, tzOffsetMin);
  if (localDate === getLocalDate(nowMs, tzOffsetMin)) return clockTime;
  return `${format(parseISO(localDate), "MMM d")}, ${clockTime}`;
}

/** Formats a duration as m:ss. */
export function formatCountdown(seconds: number): string {
  const wholeSeconds = Math.max(0, Math.ceil(seconds));
  return `${Math.floor(wholeSeconds / 60)}:${padTwoDigits(wholeSeconds % 60)}`;
}
