import { setTimeout as sleep } from "node:timers/promises";
import type { Logger } from "pino";
import { describeError } from "@/relay/runtime/describeError";

export interface Loop {
  /** Resolves once the current iteration has finished. */
  stop(): Promise<void>;
}

interface LoopOptions {
  name: string;
  intervalMs: number;
  logger: Logger;
  /** Resolves to true when work is left, which skips the wait before the next iteration. */
  runIteration(stopSignal: AbortSignal): Promise<boolean>;
}

/** Repeats `runIteration` without overlap. A series of failures is logged once. */
export function startLoop({ name, intervalMs, logger, runIteration }: LoopOptions): Loop {
  const controller = new AbortController();
  const { signal } = controller;

  async function runUntilStopped(): Promise<void> {
    let isFailing = false;
    while (!signal.aborted) {
      let hasMoreWork = false;
      try {
        hasMoreWork = await runIteration(signal);
        if (isFailing) logger.info({ loop: name }, "loop recovered");
        isFailing = false;
      } catch (error) {
        if (!isFailing) logger.error({ loop: name, error: describeError(error) }, "loop failed");
        isFailing = true;
      }
      if (!hasMoreWork) await sleep(intervalMs, undefined, { signal }).catch(() => {});
    }
  }

  const completion = runUntilStopped();
  return {
    stop() {
      controller.abort();
      return completion;
    },
  };
}
