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

  function grantPermits(): void {
    const grantedWaiters = waiters.splice(0, freeCount);
    freeCount -= grantedWaiters.length;
    for (const resolve of grantedWaiters) resolve();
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
      // The first free permit schedules the grant, which includes those released until it runs.
      if (freeCount === 1 && waiters.length > 0) setImmediate(grantPermits);
    },
  };
}
