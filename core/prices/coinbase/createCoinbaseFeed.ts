import { type Clock, SECOND_MS } from "../../time/clock";
import type { ProviderClient } from "../createProviderClient";
import { createDeadline, type Deadline, EXPIRED_DEADLINE, isDue, TICK_MS } from "../deadline";
import type { SourceQuote } from "../quote";
import type { QuoteFeed, QuoteListener } from "../shareQuoteFeed";
import { buildCoinQuote, type Coin } from "./coin";
import {
  type CoinbaseSocketOptions,
  createCoinbaseSocket,
  type WebSocketConstructor,
} from "./createCoinbaseSocket";
import type { CoinCatalog, CoinsByTickerId } from "./createCoinCatalog";
import { fetchCoinbasePrices } from "./fetchCoinbasePrices";

/** Heartbeats arrive each second. Passing on fewer saves work for every consumer. */
const CONFIRMATION_INTERVAL_MS = 5 * SECOND_MS;
const FALLBACK_POLL_MS = 10 * SECOND_MS;
const CATALOG_RETRY_MS = 3 * SECOND_MS;

interface StreamedCoin {
  coin: Coin;
  /** The price that a heartbeat confirms. Unset when trades may have been missed. */
  price?: number;
  sequence: number;
  nextConfirmation: Deadline;
  /** When to ask the REST API, unless the socket delivers first. */
  nextPoll: Deadline;
}

export interface CoinbaseFeedOptions {
  client: ProviderClient;
  catalog: CoinCatalog;
  webSocketUrl: string;
  WebSocket?: WebSocketConstructor;
  clock: Clock;
  onQuotes: QuoteListener;
}

function createStreamedCoin(coin: Coin): StreamedCoin {
  return { coin, sequence: 0, nextConfirmation: EXPIRED_DEADLINE, nextPoll: EXPIRED_DEADLINE };
}

/**
 * Streams prices over one socket. The REST API supplies each coin's first price, and its prices
 * for as long as the socket does not.
 */
export function createCoinbaseFeed(options: CoinbaseFeedOptions): QuoteFeed {
  const { client, catalog, webSocketUrl, WebSocket, clock, onQuotes } = options;
  let tickerIds: string[] = [];
  let streamsByProductId = new Map<string, StreamedCoin>();
  /** The catalog from which the streams were selected. Unset when `tickerIds` has changed since. */
  let appliedCatalog: CoinsByTickerId | undefined;
  let catalogRetry = EXPIRED_DEADLINE;
  let timer: ReturnType<typeof setInterval> | undefined;

  function confirmPrice(stream: StreamedCoin, price: number): SourceQuote {
    const nowMs = clock.getNowMs();
    stream.price = price;
    stream.nextConfirmation = createDeadline(nowMs, CONFIRMATION_INTERVAL_MS);
    stream.nextPoll = createDeadline(nowMs, FALLBACK_POLL_MS);
    return buildCoinQuote(stream.coin, price, nowMs);
  }

  const handleFrame: CoinbaseSocketOptions["onFrame"] = (frame) => {
    const stream = streamsByProductId.get(frame.product_id);
    if (!stream) return;
    if (frame.type === "heartbeat") {
      const isConfirmationDue = isDue(stream.nextConfirmation, clock.getNowMs());
      if (stream.price && isConfirmationDue) onQuotes([confirmPrice(stream, stream.price)]);
      return;
    }
    const sequence = frame.sequence ?? stream.sequence;
    if (sequence < stream.sequence) return;
    stream.sequence = sequence;
    onQuotes([confirmPrice(stream, frame.price)]);
  };

  function forgetPrices(): void {
    for (const stream of streamsByProductId.values()) {
      stream.price = undefined;
      stream.sequence = 0;
    }
  }

  const socket = createCoinbaseSocket({
    webSocketUrl,
    WebSocket,
    clock,
    onFrame: handleFrame,
    onConnect: forgetPrices,
  });

  async function pollUnconfirmedCoins(): Promise<void> {
    const nowMs = clock.getNowMs();
    const due = [...streamsByProductId.values()].filter(({ nextPoll }) => isDue(nextPoll, nowMs));
    if (due.length === 0) return;
    const nextPoll = createDeadline(nowMs, FALLBACK_POLL_MS);
    for (const stream of due) stream.nextPoll = nextPoll;
    const coins = due.map(({ coin }) => coin);
    const prices = await fetchCoinbasePrices(client, coins, "poll").catch(() => []);
    const quotes = prices.flatMap(({ coin, price }) => {
      const stream = streamsByProductId.get(coin.productId);
      // A different deadline means that the socket delivered a newer price in the meantime.
      return stream?.nextPoll === nextPoll ? [confirmPrice(stream, price)] : [];
    });
    if (quotes.length > 0) onQuotes(quotes);
  }

  function selectStreams(coins: CoinsByTickerId): Map<string, StreamedCoin> {
    const listedCoins = tickerIds.flatMap((tickerId) => coins.get(tickerId) ?? []);
    return new Map(
      listedCoins.map((coin) => {
        const stream = streamsByProductId.get(coin.productId) ?? createStreamedCoin(coin);
        stream.coin = coin;
        return [coin.productId, stream];
      }),
    );
  }

  async function synchronize(): Promise<void> {
    if (!isDue(catalogRetry, clock.getNowMs())) return;
    const coins = await catalog.getCoins("poll").catch(() => undefined);
    if (!coins) {
      catalogRetry = createDeadline(clock.getNowMs(), CATALOG_RETRY_MS);
      return;
    }
    if (coins !== appliedCatalog) {
      appliedCatalog = coins;
      streamsByProductId = selectStreams(coins);
      socket.setProductIds([...streamsByProductId.keys()]);
    }
    socket.checkConnection();
    await pollUnconfirmedCoins();
  }

  return {
    setTickerIds(nextTickerIds) {
      tickerIds = nextTickerIds;
      appliedCatalog = undefined;
      if (tickerIds.length > 0) {
        timer ??= setInterval(synchronize, TICK_MS);
        synchronize();
        return;
      }
      clearInterval(timer);
      timer = undefined;
      streamsByProductId.clear();
      socket.setProductIds([]);
    },
  };
}
