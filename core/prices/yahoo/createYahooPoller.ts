import { getBackoffMs } from "../../http/getBackoffMs";
import { type Clock, HOUR_MS, MINUTE_MS, SECOND_MS } from "../../time/clock";
import type { ProviderPriority } from "../createProviderClient";
import { createDeadline, type Deadline, EXPIRED_DEADLINE, isDue, TICK_MS } from "../deadline";
import type { SourceQuote } from "../quote";
import type { QuoteFeed, QuoteListener } from "../shareQuoteFeed";
import { isTickerIdOfSource } from "../ticker";
import { SPARK_BATCH_SIZE, splitIntoBatches } from "./fetchYahooQuotes";

const OPEN_POLL_MS = 10 * SECOND_MS;
const CLOSED_POLL_MS = MINUTE_MS;
const FAILURE_RETRY_MS = 5 * SECOND_MS;
const UNKNOWN_BACKOFF = { initialMs: 10 * SECOND_MS, maxMs: HOUR_MS };

// The budget counts requests for first prices. One that finds all of its symbols is refunded.
const MAX_PROBE_BUDGET = 10;
const PROBE_BUDGET_PER_TICK = 2;

interface PolledTicker {
  tickerId: string;
  /** "new" has had no answer yet, "listed" has had a price, and "unknown" has only been omitted. */
  state: "new" | "listed" | "unknown";
  isMarketClosed: boolean;
  omissionCount: number;
  isRequested: boolean;
  nextPoll: Deadline;
}

export interface YahooPollerOptions {
  clock: Clock;
  fetchQuotes(tickerIds: string[], priority: ProviderPriority): Promise<SourceQuote[]>;
  onQuotes: QuoteListener;
}

function createPolledTicker(tickerId: string): PolledTicker {
  return {
    tickerId,
    state: "new",
    isMarketClosed: false,
    omissionCount: 0,
    isRequested: false,
    nextPoll: EXPIRED_DEADLINE,
  };
}

/** Records Yahoo's answer for `ticker` and returns the delay until its next poll. */
function recordAnswer(ticker: PolledTicker, quote: SourceQuote | undefined): number {
  if (quote) {
    ticker.state = "listed";
    ticker.isMarketClosed = quote.isMarketClosed;
  }
  if (ticker.state === "listed") return ticker.isMarketClosed ? CLOSED_POLL_MS : OPEN_POLL_MS;
  ticker.state = "unknown";
  ticker.omissionCount += 1;
  return getBackoffMs(ticker.omissionCount, UNKNOWN_BACKOFF);
}

/**
 * Polls listed tickers in full batches. Tickers that never had a price are probed separately and
 * at a bounded rate, so that invalid symbols cannot delay valid ones.
 */
export function createYahooPoller({ clock, fetchQuotes, onQuotes }: YahooPollerOptions): QuoteFeed {
  const tickers = new Map<string, PolledTicker>();
  let probeBudget = MAX_PROBE_BUDGET;
  let timer: ReturnType<typeof setInterval> | undefined;

  async function pollBatch(batch: PolledTicker[], priority: ProviderPriority): Promise<void> {
    const requestedAt = clock.getNowMs();
    for (const ticker of batch) ticker.isRequested = true;
    const tickerIds = batch.map(({ tickerId }) => tickerId);
    const quotes = await fetchQuotes(tickerIds, priority).catch(() => null);
    for (const ticker of batch) {
      const quote = quotes?.find(({ tickerId }) => tickerId === ticker.tickerId);
      const delayMs = quotes ? recordAnswer(ticker, quote) : FAILURE_RETRY_MS;
      ticker.nextPoll = createDeadline(requestedAt, delayMs);
      ticker.isRequested = false;
    }
    if (quotes) onQuotes(quotes.filter(({ tickerId }) => tickers.has(tickerId)));
  }

  function getIdleTickers(state: PolledTicker["state"]): PolledTicker[] {
    return [...tickers.values()].filter((ticker) => ticker.state === state && !ticker.isRequested);
  }

  function isPollDue({ nextPoll }: PolledTicker): boolean {
    return isDue(nextPoll, clock.getNowMs());
  }

  function pollListedTickers(): void {
    const listed = getIdleTickers("listed");
    const due = listed.filter(isPollDue);
    // Open tickers that are due next fill the last batch, so that staggered schedules converge.
    const upcoming = listed
      .filter((ticker) => !isPollDue(ticker) && !ticker.isMarketClosed)
      .sort((a, b) => a.nextPoll.dueAt - b.nextPoll.dueAt);
    const size = Math.ceil(due.length / SPARK_BATCH_SIZE) * SPARK_BATCH_SIZE;
    for (const batch of splitIntoBatches([...due, ...upcoming].slice(0, size))) {
      pollBatch(batch, "poll");
    }
  }

  async function probeBatch(batch: PolledTicker[]): Promise<void> {
    probeBudget -= 1;
    await pollBatch(batch, "poll");
    if (batch.every(({ state }) => state === "listed")) addProbeBudget(1);
  }

  function addProbeBudget(requestCount: number): void {
    probeBudget = Math.min(probeBudget + requestCount, MAX_PROBE_BUDGET);
  }

  /** Newest first, so that a ticker added during a backlog does not wait for it. */
  function probeNewTickers(): void {
    const newestFirst = getIdleTickers("new").filter(isPollDue).reverse();
    const affordable = newestFirst.slice(0, probeBudget * SPARK_BATCH_SIZE);
    for (const batch of splitIntoBatches(affordable)) probeBatch(batch);
  }

  function retryUnknownTickers(): void {
    const isRetrying = [...tickers.values()].some(
      ({ state, isRequested }) => state === "unknown" && isRequested,
    );
    const batch = getIdleTickers("unknown").filter(isPollDue).slice(0, SPARK_BATCH_SIZE);
    if (batch.length > 0 && !isRetrying) pollBatch(batch, "background");
  }

  function pollDueTickers(): void {
    addProbeBudget(PROBE_BUDGET_PER_TICK);
    if (![...tickers.values()].some(isPollDue)) return;
    pollListedTickers();
    probeNewTickers();
    retryUnknownTickers();
  }

  return {
    setTickerIds(tickerIds) {
      const tickerIdSet = new Set(tickerIds);
      for (const tickerId of tickers.keys()) {
        if (!tickerIdSet.has(tickerId)) tickers.delete(tickerId);
      }
      // Reversed, so that tickers added together are probed in the order given.
      for (const tickerId of [...tickerIds].reverse()) {
        if (!tickers.has(tickerId) && isTickerIdOfSource(tickerId, "market")) {
          tickers.set(tickerId, createPolledTicker(tickerId));
        }
      }
      if (tickers.size === 0) {
        clearInterval(timer);
        timer = undefined;
        return;
      }
      timer ??= setInterval(pollDueTickers, TICK_MS);
      probeNewTickers();
    },
  };
}
