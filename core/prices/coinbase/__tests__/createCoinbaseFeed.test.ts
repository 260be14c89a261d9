import type { QuoteFeed } from "../../shareQuoteFeed";
import { createCoinbaseFeed } from "../createCoinbaseFeed";

const COINS = new Map(
  ["BTC", "ETH"].map((symbol) => {
    const ticker = {
      id: `crypto:${symbol}`,
      symbol,
      name: symbol,
      kind: "crypto",
      currency: "USD",
    };
    return [ticker.id, { ticker, productId: `${symbol}-USD`, precision: 2 }];
  }),
);

let catalogCoins: typeof COINS;
let sockets: StubWebSocket[];
let prices: number[];
let getJson: jest.Mock;
let feed: QuoteFeed;

class StubWebSocket extends EventTarget {
  sentMessages = [];
  close = jest.fn();

  constructor() {
    super();
    sockets.push(this);
  }

  send(text) {
    this.sentMessages.push(JSON.parse(text));
  }

  emit(type, data) {
    this.dispatchEvent(Object.assign(new Event(type), { data }));
  }
}

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
const receiveFrame = (frame) =>
  sockets.at(-1).emit("message", JSON.stringify({ product_id: "BTC-USD", ...frame }));

async function openFeed(tickerIds = ["crypto:BTC"]) {
  feed.setTickerIds(tickerIds);
  await advanceTime(0);
  sockets[0].emit("open");
}

beforeEach(() => {
  jest.useFakeTimers();
  catalogCoins = COINS;
  sockets = [];
  prices = [];
  getJson = jest.fn().mockRejectedValue(new Error("offline"));
  feed = createCoinbaseFeed({
    client: { getJson },
    catalog: { getCoins: async () => catalogCoins },
    webSocketUrl: "ws://127.0.0.1",
    WebSocket: StubWebSocket,
    clock: { getNowMs: () => Date.now() },
    onQuotes: (quotes) => prices.push(...quotes.map(({ price }) => price)),
  });
});

afterEach(() => jest.useRealTimers());

test("subscribes to listed products only", async () => {
  await openFeed(["crypto:BTC", "crypto:INVALID"]);
  expect(sockets[0].sentMessages).toEqual([
    { type: "subscribe", product_ids: ["BTC-USD"], channels: ["ticker_batch", "heartbeat"] },
  ]);
});

test("sends only the difference when the set changes", async () => {
  await openFeed();
  feed.setTickerIds(["crypto:ETH"]);
  await advanceTime(0);
  expect(sockets[0].sentMessages.slice(1)).toMatchObject([
    { type: "unsubscribe", product_ids: ["BTC-USD"] },
    { type: "subscribe", product_ids: ["ETH-USD"] },
  ]);
});

test("subscribes to a product that a refreshed catalog adds", async () => {
  catalogCoins = new Map([...COINS].slice(0, 1));
  await openFeed(["crypto:BTC", "crypto:ETH"]);
  catalogCoins = COINS;
  await advanceTime(1000);
  expect(sockets[0].sentMessages).toMatchObject([
    { type: "subscribe", product_ids: ["BTC-USD"] },
    { type: "subscribe", product_ids: ["ETH-USD"] },
  ]);
});

test("subscribes again without a product that an error frame names", async () => {
  await openFeed(["crypto:BTC", "crypto:ETH"]);
  receiveFrame({ type: "error", reason: "ETH-USD is delisted" });
  expect(sockets[0].sentMessages.slice(1)).toMatchObject([{ product_ids: ["BTC-USD"] }]);
});

test("ignores malformed frames, zero prices and older sequence numbers", async () => {
  await openFeed();
  receiveFrame({ type: "ticker", price: "76.5", sequence: 5 });
  sockets[0].emit("message", '{"type":"tick');
  receiveFrame({ type: "ticker", price: "0", sequence: 6 });
  receiveFrame({ type: "ticker", price: null, sequence: 7 });
  receiveFrame({ type: "ticker", price: "70", sequence: 4 });
  expect(prices).toEqual([76.5]);
});

test("confirms the last price every 5 s while heartbeats arrive", async () => {
  await openFeed();
  receiveFrame({ type: "ticker", price: "76.5" });
  for (let second = 0; second < 10; second += 1) {
    await advanceTime(1000);
    receiveFrame({ type: "heartbeat" });
  }
  expect(prices).toEqual([76.5, 76.5, 76.5]);
});

test("does not confirm a price from before a reconnection", async () => {
  await openFeed();
  receiveFrame({ type: "ticker", price: "76.5" });
  sockets[0].emit("close");
  await advanceTime(6000);
  sockets[1].emit("open");
  receiveFrame({ type: "heartbeat" });
  expect(prices).toEqual([76.5]);
});

test("replaces a socket that is silent for 10 s", async () => {
  await openFeed();
  await advanceTime(11_000);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test("waits longer after each failed connection", async () => {
  await openFeed();
  for (const maxDelayMs of [1000, 2000, 4000]) {
    sockets.at(-1).emit("error");
    await advanceTime(maxDelayMs);
  }
  sockets.at(-1).emit("error");
  await advanceTime(3000);
  expect(sockets).toHaveLength(4);
  await advanceTime(5000);
  expect(sockets).toHaveLength(5);
});

test("polls the REST API at once and every 10 s while the socket delivers nothing", async () => {
  getJson.mockResolvedValue({ price: "10" });
  await openFeed();
  await advanceTime(20_000);
  expect(prices).toEqual([10, 10, 10]);
});

test("discards a REST price that arrives after a streamed one", async () => {
  getJson.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 500, { price: "10" })));
  await openFeed();
  receiveFrame({ type: "ticker", price: "11" });
  await advanceTime(500);
  expect(prices).toEqual([11]);
});

test("releases its socket and timer when the set is empty", async () => {
  await openFeed();
  feed.setTickerIds([]);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});
