import { auditTime, interval, Subject, Subscription } from "rxjs";
import WebSocket from "ws";
import { MAX_WINDOW_MIN } from "@/core/alerts/alertRule";
import type { Candle } from "@/core/prices/candle";
import { createPriceSources } from "@/core/prices/createPriceSources";
import { createQuoteTracker } from "@/core/prices/createQuoteTracker";
import { STALE_AFTER_MS } from "@/core/prices/quote";
import { getSourceId, type SourceId } from "@/core/prices/ticker";
import { type Clock, MINUTE_MS, SECOND_MS } from "@/core/time/clock";
import type { RelayConfig } from "@/relay/config";
import type { IslandQuotes } from "@/relay/island/planIslandPush";

const SUBSCRIBE_DELAY_MS = 100;
const SWEEP_INTERVAL_MS = 2 * MINUTE_MS;
const LOADING_TIMEOUT_MS = 4 * SECOND_MS;
const MIN_CLOCK_JUMP_MS = 5 * SECOND_MS;
const CATCH_UP_TIMEOUT_MS = 2 * SECOND_MS;
/** The longest alert window, and an hour in which a rarely traded coin can have a candle. */
const BACKFILL_SPAN_MS = (MAX_WINDOW_MIN + 60) * MINUTE_MS;

/** "unavailable" when tickers have been needed for 30 s and none of them has a fresh price. */
export type SourceStatus = "ok" | "unavailable" | "idle";

/** Quotes for the whole process. Reading a ticker subscribes to it until it is no longer read. */
export interface PriceFeed extends IslandQuotes {
  getMinuteCandles(tickerId: string): Promise<Candle[]>;
  getSourceStatus(sourceId: SourceId): SourceStatus;
  stop(): void;
}

interface TickerDemand {
  firstReadAt: number;
  isReadSinceSweep: boolean;
}

export function createPriceFeed(providers: RelayConfig["providers"], clock: Clock): PriceFeed {
  const sources = createPriceSources({ ...providers, WebSocket, clock });
  const tracker = createQuoteTracker({ sources, clock });
  const demandByTickerId = new Map<string, TickerDemand>();
  const demandChanges$ = new Subject<void>();
  let clockReadAt = clock.getNowMs();
  let catchUpDeadlineAt = 0;

  /** After a pause of the process or a jump of the clock, quotes look stale until the next poll. */
  function detectClockJump(): void {
    const nowMs = clock.getNowMs();
    if (nowMs - clockReadAt > MIN_CLOCK_JUMP_MS) catchUpDeadlineAt = nowMs + CATCH_UP_TIMEOUT_MS;
    clockReadAt = nowMs;
  }

  function deleteUnreadTickers(): void {
    for (const [tickerId, demand] of demandByTickerId) {
      if (!demand.isReadSinceSweep) demandByTickerId.delete(tickerId);
      demand.isReadSinceSweep = false;
    }
    demandChanges$.next();
  }

  const subscription = new Subscription();
  subscription.add(interval(SECOND_MS).subscribe(detectClockJump));
  subscription.add(interval(SWEEP_INTERVAL_MS).subscribe(deleteUnreadTickers));
  subscription.add(
    demandChanges$
      .pipe(auditTime(SUBSCRIBE_DELAY_MS))
      .subscribe(() => tracker.setTickerIds([...demandByTickerId.keys()])),
  );

  return {
    getQuote(tickerId, tzOffsetMin) {
      const demand = demandByTickerId.get(tickerId);
      if (demand) {
        demand.isReadSinceSweep = true;
      } else {
        demandByTickerId.set(tickerId, { firstReadAt: clock.getNowMs(), isReadSinceSweep: true });
        demandChanges$.next();
      }
      return tracker.getQuote(tickerId, tzOffsetMin);
    },

    isLoading(tickerId, quote) {
      if (quote && quote.dayOpen !== null && !quote.stale) return false;
      detectClockJump();
      const firstReadAt = demandByTickerId.get(tickerId)?.firstReadAt ?? 0;
      return clock.getNowMs() < Math.max(firstReadAt + LOADING_TIMEOUT_MS, catchUpDeadlineAt);
    },

    getMinuteCandles: (tickerId) =>
      sources[getSourceId(tickerId)].getCandles(tickerId, "1m", "background", BACKFILL_SPAN_MS),

    getSourceStatus(sourceId) {
      const cutoffMs = clock.getNowMs() - STALE_AFTER_MS;
      const demands = [...demandByTickerId].filter(([id]) => getSourceId(id) === sourceId);
      if (demands.some(([id]) => tracker.getQuote(id, 0)?.stale === false)) return "ok";
      return demands.some(([, { firstReadAt }]) => firstReadAt < cutoffMs) ? "unavailable" : "idle";
    },

    stop() {
      subscription.unsubscribe();
      tracker.stop();
    },
  };
}
