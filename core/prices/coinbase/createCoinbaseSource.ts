import { type Clock, DAY_MS, SECOND_MS, systemClock } from "../../time/clock";
import { SPAN_DAYS } from "../candle";
import { createProviderClient } from "../createProviderClient";
import { type CryptoSource, DAY_SERIES_INTERVALS } from "../priceSource";
import { shareQuoteFeed } from "../shareQuoteFeed";
import type { Ticker } from "../ticker";
import { buildCoinQuote } from "./coin";
import { createCoinbaseFeed } from "./createCoinbaseFeed";
import type { WebSocketConstructor } from "./createCoinbaseSocket";
import { createCoinCatalog } from "./createCoinCatalog";
import { fetchCoinbaseCandles } from "./fetchCoinbaseCandles";
import { fetchCoinbasePrices } from "./fetchCoinbasePrices";
import { searchCoins } from "./searchCoins";

// Coinbase allows 10 requests a second per IP address, in bursts of up to 15.
const RATE_LIMIT = { requestCount: 5, intervalMs: 550 };
const BACKOFF = { initialMs: SECOND_MS, maxMs: 30 * SECOND_MS };

/** One page of 15m bars, so that even a rarely traded coin has a close before midnight. */
const DAY_SERIES_SPAN_MS = 3 * DAY_MS;

export interface CoinbaseSourceOptions {
  baseUrl: string;
  webSocketUrl: string;
  /** Defaults to the global constructor. Node 20 has none, so pass the one from `ws`. */
  WebSocket?: WebSocketConstructor;
  clock?: Clock;
}

export function createCoinbaseSource(options: CoinbaseSourceOptions): CryptoSource {
  const { baseUrl, webSocketUrl, WebSocket, clock = systemClock } = options;
  const client = createProviderClient({ baseUrl, clock, rateLimit: RATE_LIMIT, backoff: BACKOFF });
  const catalog = createCoinCatalog(client, clock);

  async function listTickers(): Promise<Ticker[]> {
    const coins = await catalog.getCoins("interactive");
    return [...coins.values()].map(({ ticker }) => ticker);
  }

  return {
    listTickers,

    searchTickers: async (query) => searchCoins(await listTickers(), query),

    async getQuotes(tickerIds) {
      if (tickerIds.length === 0) return [];
      const coins = await catalog.getCoins("interactive");
      const listedCoins = [...new Set(tickerIds)].flatMap((tickerId) => coins.get(tickerId) ?? []);
      const prices = await fetchCoinbasePrices(client, listedCoins, "interactive");
      return prices.map(({ coin, price }) => buildCoinQuote(coin, price, clock.getNowMs()));
    },

    getCandles: (tickerId, interval, priority = "interactive", spanMs) =>
      fetchCoinbaseCandles(client, {
        tickerId,
        interval,
        spanMs: spanMs ?? SPAN_DAYS[interval] * DAY_MS,
        nowMs: clock.getNowMs(),
        priority,
      }),

    getDaySeries: (tickerId) =>
      fetchCoinbaseCandles(client, {
        tickerId,
        interval: DAY_SERIES_INTERVALS.crypto,
        spanMs: DAY_SERIES_SPAN_MS,
        nowMs: clock.getNowMs(),
        priority: "series",
      }),

    subscribeToQuotes: shareQuoteFeed((onQuotes) =>
      createCoinbaseFeed({ client, catalog, webSocketUrl, WebSocket, clock, onQuotes }),
    ),
  };
}
