export interface Semaphore {
  /** Resolves once a permit is free. Callers are served in order. */
  acquire(): Promise<void>;
  release(): void;
}

/**
 * Waiters get released permits together, once per turn of the event loop. Starting requests in a
 * group costs less CPU time than starting one after each response, as a queue library would.
 */
export function createSemaphore(permitCount: number): Semaphore {
  const waiters: (() => void)[] = [];
  let freeCount = permitCount;
  let isGrantScheduled = false;

  function grantPermits(): void {
    isGrantScheduled = false;
    const granted = waiters.splice(0, freeCount);
    freeCount -= granted.length;
    for (const resolve of granted) resolve();
  }

  return {
    acquire() {
      if (freeCount === 0 || waiters.length > 0) {
        return new Promise((resolve) => waiters.push(resolve));
      }
      freeCount -= 1;
      return Promise.resolve();
    },

    release() {
      freeCount += 1;
      if (isGrantScheduled || waiters.length === 0) return;
      isGrantScheduled = true;
      setImmediate(grantPermits);
    },
  };
}
