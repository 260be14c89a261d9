import type { FastifyInstance } from "fastify";
import { getProviderSymbol } from "@/core/prices/ticker";
import { SECOND_MS } from "@/core/time/clock";
import { attachFakeCoinbaseFeed, FEED_PATH } from "./attachFakeCoinbaseFeed";
import { findProduct, getPriceText, getProductId } from "./coinbaseProducts";
import {
  createFaultyServer,
  type FakeProviderOptions,
  type FakeProviderServer,
} from "./createFaultyServer";

const GRANULARITIES_SEC = [60, 300, 900, 3600, 21_600, 86_400];
const MAX_CANDLE_COUNT = 300;
const REQUESTS_PER_SECOND = 10;
const BURST_SIZE = 15;
const NOT_FOUND = { message: "NotFound" };

export interface FakeCoinbaseOptions extends FakeProviderOptions {
  /** Off by default: the limit is per IP address, and app, relay and tests all use loopback. */
  isRateLimited?: boolean;
}

export interface FakeCoinbaseServer extends FakeProviderServer {
  webSocketUrl: string;
  /** The number of WebSocket connection attempts. */
  getConnectionCount(): number;
}

interface ProductRoute {
  Params: { productId: string };
  Querystring: { granularity?: string; start?: string; end?: string };
}

function enforceRateLimit(app: FastifyInstance): void {
  let tokenCount = BURST_SIZE;
  let refilledAt = Date.now();
  app.addHook("onRequest", async (_request, reply) => {
    const refillCount = ((Date.now() - refilledAt) / SECOND_MS) * REQUESTS_PER_SECOND;
    tokenCount = Math.min(tokenCount + refillCount, BURST_SIZE);
    refilledAt = Date.now();
    if (tokenCount < 1) return reply.code(429).send({ message: "Public rate limit exceeded" });
    tokenCount -= 1;
  });
}

function addRoutes(app: FastifyInstance, { market, clock }: FakeProviderOptions): void {
  const coins = market.instruments.filter(({ kind }) => kind === "crypto");

  app.addHook("onRequest", async (request, reply) => {
    if (request.headers["user-agent"]) return;
    return reply.code(400).send({ message: "User-Agent header is required." });
  });

  app.get("/products", () =>
    coins.map((coin) => ({
      id: getProductId(coin),
      base_currency: getProviderSymbol(coin.tickerId),
      quote_currency: "USD",
      quote_increment: (10 ** -coin.precision).toFixed(coin.precision),
      status: "online",
      trading_disabled: false,
    })),
  );

  app.get("/currencies", () =>
    coins.map(({ tickerId, name }) => ({
      id: getProviderSymbol(tickerId),
      name,
      status: "online",
    })),
  );

  app.get("/products/stats", () =>
    Object.fromEntries(
      coins.map((coin) => [
        getProductId(coin),
        { stats_24hour: { last: getPriceText(market, coin) } },
      ]),
    ),
  );

  app.get<ProductRoute>("/products/:productId/ticker", async (request, reply) => {
    const coin = findProduct(market, request.params.productId);
    if (!coin) return reply.code(404).send(NOT_FOUND);
    return { price: getPriceText(market, coin), time: new Date(clock.getNowMs()).toISOString() };
  });

  app.get<ProductRoute>("/products/:productId/candles", async (request, reply) => {
    const coin = findProduct(market, request.params.productId);
    if (!coin) return reply.code(404).send(NOT_FOUND);
    const { granularity, start, end } = request.query;
    if (!GRANULARITIES_SEC.includes(Number(granularity))) {
      return reply.code(400).send({ message: "Unsupported granularity" });
    }
    const intervalMs = Number(granularity) * SECOND_MS;
    // One bound without the other is ignored.
    const endMs = start && end ? Date.parse(end) : clock.getNowMs();
    const startMs = start && end ? Date.parse(start) : endMs - MAX_CANDLE_COUNT * intervalMs;
    if (endMs - startMs > MAX_CANDLE_COUNT * intervalMs) {
      return reply
        .code(400)
        .send({ message: "granularity too small for the requested time range" });
    }
    return market
      .getCandles(coin.tickerId, { intervalMs, startMs, endMs })
      .map((bar) => [bar.time / SECOND_MS, bar.low, bar.high, bar.open, bar.close, bar.volume])
      .reverse();
  });
}

/** Serves the simulated coins as Coinbase Exchange does, with REST and WebSocket on one port. */
export async function startFakeCoinbaseServer(
  options: FakeCoinbaseOptions,
): Promise<FakeCoinbaseServer> {
  const { app, getFault, listen } = createFaultyServer();
  if (options.isRateLimited) enforceRateLimit(app);
  addRoutes(app, options);
  const feed = attachFakeCoinbaseFeed(app.server, { ...options, getFault });
  const server = await listen(options.port);
  return {
    ...server,
    webSocketUrl: server.url.replace("http", "ws") + FEED_PATH,
    getConnectionCount: feed.getConnectionCount,
    setFault(fault) {
      server.setFault(fault);
      if (fault === "offline" || fault === "refusing") feed.disconnectClients();
    },
    close() {
      server.setFault("offline");
      feed.disconnectClients();
      return server.close();
    },
  };
}
