import PQueue from "p-queue";
import { createPriceHistory, type PriceHistory } from "@/core/alerts/priceHistory";
import type { Quote } from "@/core/prices/quote";
import { getSourceId, type SourceId } from "@/core/prices/ticker";
import { SPARK_BATCH_SIZE } from "@/core/prices/yahoo/fetchYahooQuotes";
import { SECOND_MS } from "@/core/time/clock";
import type { PriceFeed } from "@/relay/prices/createPriceFeed";
import type { RelayContext } from "@/relay/runtime/relayContext";

/** Backfills share each provider's rate limit with the quotes, which must not wait behind them. */
const MAX_BACKFILLS_PER_SOURCE = 2;
const BACKFILL_RETRY_MS = 15 * SECOND_MS;
/**
 * Yahoo is asked for new symbols at a bounded rate. One request per sample stays within that rate,
 * so a backlog of invalid symbols waits here and not ahead of an island's tickers.
 */
const MAX_NEW_MARKET_TICKERS_PER_SAMPLE = SPARK_BATCH_SIZE;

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

  function updateTrackedTickers(tickerIds: Set<string>): void {
    for (const tickerId of tickerById.keys()) {
      if (!tickerIds.has(tickerId)) tickerById.delete(tickerId);
    }
    const newIds = [...tickerIds].filter((tickerId) => !tickerById.has(tickerId));
    const cryptoIds = newIds.filter((tickerId) => getSourceId(tickerId) === "crypto");
    // The newest, so that a rule added during a backlog does not wait for it.
    const marketIds = newIds
      .filter((tickerId) => getSourceId(tickerId) === "market")
      .slice(-MAX_NEW_MARKET_TICKERS_PER_SAMPLE);
    for (const tickerId of [...cryptoIds, ...marketIds]) {
      tickerById.set(tickerId, { history: createPriceHistory(), nextBackfillAt: 0 });
    }
  }

  return {
    sampleTickers(tickerIds, nowMs) {
      updateTrackedTickers(tickerIds);
      const snapshotByTickerId = new Map<string, TickerSnapshot>();
      for (const [tickerId, ticker] of tickerById) {
        const quote = priceFeed.getQuote(tickerId, 0);
        if (!quote || quote.stale) continue;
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
