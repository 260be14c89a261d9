import { z } from "zod";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "../time/clock";
import { getLocalDate, getLocalMidnightMs } from "../time/localDay";
import { FREE_SECONDS_PER_DAY } from "./registration";

export const freeUsageSchema = z.object({
  localDate: z.iso.date(),
  secondsUsed: z.number().min(0).max(FREE_SECONDS_PER_DAY),
});

/** Island time used on one local day. Seconds are fractional, so that short runs add up. */
export type FreeUsage = z.infer<typeof freeUsageSchema>;

export function createFreeUsage(
  secondsLeft: number,
  nowMs: number,
  tzOffsetMin: number,
): FreeUsage {
  return {
    localDate: getLocalDate(nowMs, tzOffsetMin),
    secondsUsed: FREE_SECONDS_PER_DAY - secondsLeft,
  };
}

/** Only a later date resets the count, so a clock or offset that moves back grants nothing. */
function resetOnLaterDate(usage: FreeUsage, nowMs: number, tzOffsetMin: number): FreeUsage {
  const localDate = getLocalDate(nowMs, tzOffsetMin);
  return localDate > usage.localDate ? { localDate, secondsUsed: 0 } : usage;
}

/** Returns the seconds left at `nowMs`, which may be fractional. */
export function getFreeSecondsLeft(usage: FreeUsage, nowMs: number, tzOffsetMin: number): number {
  return FREE_SECONDS_PER_DAY - resetOnLaterDate(usage, nowMs, tzOffsetMin).secondsUsed;
}

/** Returns when a run from `startMs` reaches the limit. Midnight during the run resets the count. */
export function getFreeLimitAt(usage: FreeUsage, startMs: number, tzOffsetMin: number): number {
  const { localDate, secondsUsed } = resetOnLaterDate(usage, startMs, tzOffsetMin);
  const limitAt = startMs + Math.round((FREE_SECONDS_PER_DAY - secondsUsed) * SECOND_MS);
  const resetAt = Date.parse(localDate) + DAY_MS - tzOffsetMin * MINUTE_MS;
  return limitAt < resetAt ? limitAt : resetAt + FREE_SECONDS_PER_DAY * SECOND_MS;
}

/** Returns `usage` after a run from `startMs` until `endMs` or the limit, whichever is earlier. */
export function addRunningTime(
  usage: FreeUsage,
  startMs: number,
  endMs: number,
  tzOffsetMin: number,
): FreeUsage {
  const limitAt = getFreeLimitAt(usage, startMs, tzOffsetMin);
  const stopMs = Math.max(startMs, Math.min(endMs, limitAt));
  const { localDate, secondsUsed } = resetOnLaterDate(usage, stopMs, tzOffsetMin);
  if (stopMs === limitAt) return { localDate, secondsUsed: FREE_SECONDS_PER_DAY };
  const isNewDay = localDate !== usage.localDate;
  const countedFromMs = isNewDay
    ? Math.max(startMs, getLocalMidnightMs(stopMs, tzOffsetMin))
    : startMs;
  return { localDate, secondsUsed: secondsUsed + (stopMs - countedFromMs) / SECOND_MS };
}
