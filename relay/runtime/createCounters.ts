export interface Counters {
  /** `name` is written to the log, so it must not derive from a client's input. */
  increment(name: string, amount?: number): void;
  /** Returns the totals since the process started. */
  getTotals(): Record<string, number>;
}

export function createCounters(): Counters {
  const totalByName = new Map<string, number>();
  return {
    increment(name, amount = 1) {
      totalByName.set(name, (totalByName.get(name) ?? 0) + amount);
    },
    getTotals: () => Object.fromEntries(totalByName),
  };
}
