export interface Semaphore {
  /** Resolves once a permit is free. Callers are served in order. */
  acquire(): Promise<void>;
  release(): void;
}

/** A queue library allocates several promises and closures per task, which is costly per push. */
export function createSemaphore(permitCount: number): Semaphore {
  const waiters: (() => void)[] = [];
  let freeCount = permitCount;

  return {
    acquire() {
      if (freeCount === 0) return new Promise((resolve) => waiters.push(resolve));
      freeCount -= 1;
      return Promise.resolve();
    },

    release() {
      const resolveWaiter = waiters.shift();
      if (resolveWaiter) resolveWaiter();
      else freeCount += 1;
    },
  };
}
