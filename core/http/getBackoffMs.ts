export interface BackoffRange {
  initialMs: number;
  maxMs: number;
}

/** Returns the delay after `failureCount` consecutive failures: `initialMs`, doubled each time. */
export function getBackoffMs(failureCount: number, { initialMs, maxMs }: BackoffRange): number {
  return Math.min(initialMs * 2 ** (failureCount - 1), maxMs);
}
