import { getBackoffMs } from "../http/getBackoffMs";
import { type Clock, MINUTE_MS, SECOND_MS } from "../time/clock";
import type { TrackedTicker } from "./createTrackedTicker";
import { createDeadline, type Deadline, isDue } from "./deadline";
import type { PriceSource } from "./priceSource";

/** The rest wait here and not in the source's queue, so that removing a ticker cancels its load. */
const MAX_CONCURRENT_LOADS = 4;
const RETRY_BACKOFF = { initialMs: 2 * SECOND_MS, maxMs: 5 * MINUTE_MS };

export interface SeriesLoader {
  /** Loads the day series into `ticker`, unless that is under way or a failure is too recent. */
  requestSeries(tickerId: string, ticker: TrackedTicker): void;
  cancelSeries(tickerId: string): void;
}

export function createSeriesLoader(source: PriceSource, clock: Clock): SeriesLoader {
  const waitingTickers = new Map<string, TrackedTicker>();
  const loadingTickers = new Set<TrackedTicker>();
  const failures = new WeakMap<TrackedTicker, { count: number; retry: Deadline }>();

  async function loadSeries(tickerId: string, ticker: TrackedTicker): Promise<void> {
    loadingTickers.add(ticker);
    const series = await source.getDaySeries(tickerId).catch(() => []);
    loadingTickers.delete(ticker);
    if (series.length > 0) {
      failures.delete(ticker);
      ticker.setSeries(series);
    } else {
      const count = (failures.get(ticker)?.count ?? 0) + 1;
      const retry = createDeadline(clock.getNowMs(), getBackoffMs(count, RETRY_BACKOFF));
      failures.set(ticker, { count, retry });
    }
    startWaitingLoads();
  }

  function startWaitingLoads(): void {
    for (const [tickerId, ticker] of waitingTickers) {
      if (loadingTickers.size >= MAX_CONCURRENT_LOADS) return;
      waitingTickers.delete(tickerId);
      loadSeries(tickerId, ticker);
    }
  }

  return {
    requestSeries(tickerId, ticker) {
      const retry = failures.get(ticker)?.retry;
      if (loadingTickers.has(ticker) || (retry && !isDue(retry, clock.getNowMs()))) return;
      waitingTickers.set(tickerId, ticker);
      startWaitingLoads();
    },

    cancelSeries(tickerId) {
      waitingTickers.delete(tickerId);
    },
  };
}
