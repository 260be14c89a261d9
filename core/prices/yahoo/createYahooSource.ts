import { type Clock, MINUTE_MS, SECOND_MS, systemClock } from "../../time/clock";
import { createProviderClient } from "../createProviderClient";
import { mergeResults } from "../mergeResults";
import { DAY_SERIES_INTERVALS, type PriceSource } from "../priceSource";
import { shareQuoteFeed } from "../shareQuoteFeed";
import { isTickerIdOfSource } from "../ticker";
import { applyOfficialClose } from "./applyOfficialClose";
import { createYahooPoller } from "./createYahooPoller";
import { fetchYahooChart } from "./fetchYahooChart";
import { fetchYahooQuotes, splitIntoBatches } from "./fetchYahooQuotes";
import { searchYahooTickers } from "./searchYahooTickers";

// Yahoo publishes no limit.
const RATE_LIMIT = { requestCount: 4, intervalMs: 500 };
const BACKOFF = { initialMs: 30 * SECOND_MS, maxMs: 5 * MINUTE_MS };

export interface YahooSourceOptions {
  baseUrl: string;
  clock?: Clock;
}

export function createYahooSource({
  baseUrl,
  clock = systemClock,
}: YahooSourceOptions): PriceSource {
  const client = createProviderClient({ baseUrl, clock, rateLimit: RATE_LIMIT, backoff: BACKOFF });
  const context = { client, clock };

  return {
    searchTickers: (query, signal) => searchYahooTickers(client, query, signal),

    getQuotes(tickerIds) {
      const validIds = [...new Set(tickerIds)].filter((id) => isTickerIdOfSource(id, "market"));
      return mergeResults(
        splitIntoBatches(validIds).map((batch) => fetchYahooQuotes(context, batch, "interactive")),
      );
    },

    async getCandles(tickerId, interval, priority = "interactive") {
      const chart = await fetchYahooChart(context, { tickerId, interval, priority });
      return chart.candles;
    },

    async getDaySeries(tickerId) {
      const interval = DAY_SERIES_INTERVALS.market;
      const chart = await fetchYahooChart(context, { tickerId, interval, priority: "series" });
      return applyOfficialClose(chart);
    },

    subscribeToQuotes: shareQuoteFeed((onQuotes) =>
      createYahooPoller({
        clock,
        fetchQuotes: (tickerIds, priority) => fetchYahooQuotes(context, tickerIds, priority),
        onQuotes,
      }),
    ),
  };
}
