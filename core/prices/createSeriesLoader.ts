import PQueue from "p-queue";
import { getBackoffMs } from "../http/getBackoffMs";
import { type Clock, MINUTE_MS, SECOND_MS } from "../time/clock";
import type { TrackedTicker } from "./createTrackedTicker";
import { createDeadline, type Deadline, EXPIRED_DEADLINE, isDue } from "./deadline";
import type { PriceSource } from "./priceSource";

/** The rest wait here and not in the source's queue, so that removing a ticker cancels its load. */
const MAX_CONCURRENT_LOADS = 4;
const RETRY_BACKOFF = { initialMs: 2 * SECOND_MS, maxMs: 5 * MINUTE_MS };

export interface SeriesLoader {
  /** Tickers added later load first, so that one new ticker does not wait for a backlog. */
  addTicker(tickerId: string, ticker: TrackedTicker): void;
  removeTicker(tickerId: string): void;
  /** Loads the day series if it is needed, unless that is under way or a failure is too recent. */
  requestSeries(tickerId: string): void;
}

interface SeriesLoad {
  ticker: TrackedTicker;
  priority: number;
  isPending: boolean;
  failureCount: number;
  retry: Deadline;
}

export function createSeriesLoader(source: PriceSource, clock: Clock): SeriesLoader {
  const queue = new PQueue({ concurrency: MAX_CONCURRENT_LOADS });
  const loads = new Map<string, SeriesLoad>();
  let addedCount = 0;

  async function loadSeries(tickerId: string, load: SeriesLoad): Promise<void> {
    if (loads.get(tickerId) !== load) return;
    const series = await source.getDaySeries(tickerId).catch(() => []);
    load.isPending = false;
    if (series.length > 0) {
      load.failureCount = 0;
      load.retry = EXPIRED_DEADLINE;
      load.ticker.setSeries(series);
    } else {
      load.failureCount += 1;
      load.retry = createDeadline(clock.getNowMs(), getBackoffMs(load.failureCount, RETRY_BACKOFF));
    }
  }

  return {
    addTicker(tickerId, ticker) {
      addedCount += 1;
      loads.set(tickerId, {
        ticker,
        priority: addedCount,
        isPending: false,
        failureCount: 0,
        retry: EXPIRED_DEADLINE,
      });
    },

    removeTicker(tickerId) {
      loads.delete(tickerId);
    },

    requestSeries(tickerId) {
      const load = loads.get(tickerId);
      if (!load?.ticker.isSeriesNeeded()) return;
      if (load.isPending || !isDue(load.retry, clock.getNowMs())) return;
      load.isPending = true;
      queue.add(() => loadSeries(tickerId, load), { priority: load.priority });
    },
  };
}
