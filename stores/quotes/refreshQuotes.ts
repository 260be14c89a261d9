import { interval, lastValueFrom, takeUntil, takeWhile, timer } from "rxjs";
import { createQuoteTracker } from "@/core/prices/createQuoteTracker";
import { SECOND_MS } from "@/core/time/clock";
import type { Runtime } from "../runtime";
import { createQuoteBatcher } from "./createQuoteBatcher";
import { loadQuoteCache, saveQuoteCache } from "./quoteCache";

const POLL_INTERVAL_MS = 250;
// iOS gives a background task about 30 s.
const TIMEOUT_MS = 15 * SECOND_MS;

/** Loads the price and day figures of `tickerIds` once and saves them. It needs no running effect. */
export async function refreshQuotes(runtime: Runtime, tickerIds: string[]): Promise<void> {
  const { clock, priceSources } = runtime.services;
  const tracker = createQuoteTracker({ sources: priceSources, clock });
  const hasSeries = (tickerId: string): boolean =>
    Boolean(tracker.getQuote(tickerId, 0)?.sparkline.length);

  loadQuoteCache(runtime);
  tracker.setTickerIds(tickerIds);
  const waiting$ = interval(POLL_INTERVAL_MS).pipe(
    takeWhile(() => !tickerIds.every(hasSeries)),
    takeUntil(timer(TIMEOUT_MS)),
  );
  await lastValueFrom(waiting$, { defaultValue: undefined });
  createQuoteBatcher(runtime, tracker)(tickerIds);
  tracker.stop();
  saveQuoteCache(runtime);
}
