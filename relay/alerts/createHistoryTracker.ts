import PQueue from "p-queue";
import { createPriceHistory, type PriceHistory } from "@/core/alerts/priceHistory";
import type { Quote } from "@/core/prices/quote";
import { getSourceId, type SourceId } from "@/core/prices/ticker";
import { SECOND_MS } from "@/core/time/clock";
import type { PriceFeed } from "@/relay/prices/createPriceFeed";
import type { RelayContext } from "@/relay/runtime/relayContext";

/** Backfills share each provider's rate limit with the quotes, which must not wait behind them. */
const MAX_BACKFILLS_PER_SOURCE = 2;
const BACKFILL_RETRY_MS = 15 * SECOND_MS;

export interface TickerSnapshot {
  quote: Quote;
  history: PriceHistory;
}

export interface HistoryTracker {
  /** Records the current prices of `tickerIds`, and returns the tickers that have a fresh one. */
  sampleTickers(tickerIds: Set<string>, nowMs: number): Map<string, TickerSnapshot>;
  stop(): void;
}

interface TrackedTicker {
  history: PriceHistory;
  /** Infinity while a backfill is queued or running. */
  nextBackfillAt: number;
}

/** Keeps one history per ticker, however many rules watch it. */
export function createHistoryTracker(
  { clock, counters }: RelayContext,
  priceFeed: PriceFeed,
): HistoryTracker {
  const tickerById = new Map<string, TrackedTicker>();
  const backfillQueues: Record<SourceId, PQueue> = {
    crypto: new PQueue({ concurrency: MAX_BACKFILLS_PER_SOURCE }),
    market: new PQueue({ concurrency: MAX_BACKFILLS_PER_SOURCE }),
  };

  async function backfillHistory(ticker: TrackedTicker, quote: Quote): Promise<void> {
    try {
      ticker.history.backfill(await priceFeed.getMinuteCandles(quote.tickerId), quote.delayMin);
      ticker.nextBackfillAt = 0;
      counters.increment("alerts.backfills");
    } catch {
      ticker.nextBackfillAt = clock.getNowMs() + BACKFILL_RETRY_MS;
      counters.increment("alerts.failedBackfills");
    }
  }

  function queueBackfill(ticker: TrackedTicker, quote: Quote): void {
    ticker.nextBackfillAt = Number.POSITIVE_INFINITY;
    void backfillQueues[getSourceId(quote.tickerId)].add(() => backfillHistory(ticker, quote));
  }

  return {
    sampleTickers(tickerIds, nowMs) {
      for (const tickerId of tickerById.keys()) {
        if (!tickerIds.has(tickerId)) tickerById.delete(tickerId);
      }
      const snapshotByTickerId = new Map<string, TickerSnapshot>();
      for (const tickerId of tickerIds) {
        const quote = priceFeed.getQuote(tickerId, 0);
        if (!quote || quote.stale) continue;
        const ticker = tickerById.get(tickerId) ?? {
          history: createPriceHistory(),
          nextBackfillAt: 0,
        };
        tickerById.set(tickerId, ticker);
        ticker.history.recordPrice(quote.price, nowMs);
        if (ticker.history.hasNewGap() && nowMs >= ticker.nextBackfillAt) {
          queueBackfill(ticker, quote);
        }
        snapshotByTickerId.set(tickerId, { quote, history: ticker.history });
      }
      return snapshotByTickerId;
    },

    stop() {
      for (const queue of Object.values(backfillQueues)) queue.clear();
    },
  };
}
