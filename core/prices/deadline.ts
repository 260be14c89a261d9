import { SECOND_MS } from "../time/clock";

/** How often the price feeds compare their deadlines with the clock. */
export const TICK_MS = SECOND_MS;

export interface Deadline {
  startedAt: number;
  dueAt: number;
}

export const EXPIRED_DEADLINE: Deadline = { startedAt: 0, dueAt: 0 };

export function createDeadline(nowMs: number, delayMs: number): Deadline {
  return { startedAt: nowMs, dueAt: nowMs + delayMs };
}

/** A deadline is also due when the clock was set back, which would otherwise postpone it. */
export function isDue({ startedAt, dueAt }: Deadline, nowMs: number): boolean {
  return nowMs >= dueAt || nowMs < startedAt;
}
