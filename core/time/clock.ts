/**
 * The source of the current time. Scheduling code wakes on a short timer and compares deadlines
 * with `getNowMs()`, so that it stays correct after suspension or a change of the clock.
 */
export interface Clock {
  getNowMs(): number;
}

export const systemClock: Clock = { getNowMs: () => Date.now() };

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
