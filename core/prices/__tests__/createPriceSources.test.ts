import { WebSocket } from "ws";
import {
  createMarketSimulation,
  type MarketSimulation,
} from "@/dev/server/market/createMarketSimulation";
import type { FakeProviderServer } from "@/dev/server/providers/createFaultyServer";
import {
  type FakeCoinbaseServer,
  startFakeCoinbaseServer,
} from "@/dev/server/providers/startFakeCoinbaseServer";
import { startFakeYahooServer } from "@/dev/server/providers/startFakeYahooServer";
import { formatQuotePrice } from "../../format/formatPrice";
import { MINUTE_MS } from "../../time/clock";
import { createPriceSources } from "../createPriceSources";
import { createQuoteTracker, type QuoteTracker } from "../createQuoteTracker";
import { type PriceSources, TickerNotFoundError } from "../priceSource";
import { getSourceId } from "../ticker";
import { createManualClock, type ManualClock, NOW_MS, waitUntil } from "./priceTestSupport";

let clock: ManualClock;
let market: MarketSimulation;
let servers: { crypto: FakeCoinbaseServer; market: FakeProviderServer };
let sources: PriceSources;
let tracker: QuoteTracker;

beforeEach(async () => {
  clock = createManualClock(NOW_MS + 20_000);
  market = createMarketSimulation({ clock });
  servers = {
    crypto: await startFakeCoinbaseServer({ market, clock, isRateLimited: true }),
    market: await startFakeYahooServer({ market, clock }),
  };
  sources = createPriceSources({
    coinbaseUrl: servers.crypto.url,
    coinbaseWebSocketUrl: servers.crypto.webSocketUrl,
    yahooUrl: servers.market.url,
    WebSocket,
    clock,
  });
  tracker = createQuoteTracker({ sources, clock });
});

afterEach(async () => {
  tracker.stop();
  await Promise.all([servers.crypto.close(), servers.market.close()]);
});

const getSource = (tickerId) => sources[getSourceId(tickerId)];
const waitForPrice = (tickerId, price) =>
  waitUntil(() => tracker.getQuote(tickerId, 0)?.price === price);

test("quotes every simulated ticker at its price and market state", async () => {
  const tickerIds = market.instruments.map(({ tickerId }) => tickerId);
  const quotes = await Promise.all(Object.values(sources).map((s) => s.getQuotes(tickerIds)));
  expect(quotes.flat()).toMatchObject(
    market.instruments.map(({ tickerId, name, kind, precision }) => {
      const price = market.getPrice(tickerId);
      return { tickerId, name, kind, precision, price, isMarketClosed: tickerId === "mkt:VOD.L" };
    }),
  );
});

test.each([
  ["crypto:SHIB", 0.00001462, "$0.00001462"],
  ["mkt:VOD.L", 3.3705, "£3.3705"],
])("delivers %s at %d so that it reads %s", async (tickerId, price, expected) => {
  market.setPrice(tickerId, price);
  const [quote] = await getSource(tickerId).getQuotes([tickerId]);
  expect(formatQuotePrice(quote, "en-US")).toBe(expected);
});

test.each([
  ["crypto:BTC", "1m", 1440],
  ["crypto:BTC", "5m", 1440],
  ["crypto:BTC", "15m", 480],
  ["crypto:BTC", "1h", 720],
  ["mkt:GC=F", "1m", 1440],
  ["mkt:EURUSD=X", "1h", 720],
])("returns the whole span of %s at %s, ending at its price", async (tickerId, interval, count) => {
  const candles = await getSource(tickerId).getCandles(tickerId, interval);
  expect([candles.length, candles.at(-1).close]).toEqual([count, market.getPrice(tickerId)]);
});

test("requests five hours of 1m coin candles in one page", async () => {
  const candles = await sources.crypto.getCandles(
    "crypto:BTC",
    "1m",
    "background",
    300 * MINUTE_MS,
  );
  expect([candles.length, servers.crypto.getRequestCount()]).toEqual([300, 1]);
});

test("stays within Coinbase's rate limit when many pages are requested at once", async () => {
  const tickerIds = ["crypto:BTC", "crypto:ETH", "crypto:SOL", "crypto:XRP"];
  const series = await Promise.all(tickerIds.map((id) => sources.crypto.getCandles(id, "1m")));
  expect(series.map(({ length }) => length)).toEqual([1440, 1440, 1440, 1440]);
});

describe.each(["crypto:BTC", "mkt:AAPL"])("the source of %s", (tickerId) => {
  const getServer = () => servers[getSourceId(tickerId)];

  test("rejects candles of an unknown symbol with TickerNotFoundError", async () => {
    const candles = getSource(tickerId).getCandles(`${tickerId}XYZ`, "15m");
    await expect(candles).rejects.toThrow(TickerNotFoundError);
  });

  test.each(["offline", "refusing", "malformed"])("rejects getQuotes when %s", async (fault) => {
    getServer().setFault(fault);
    await expect(getSource(tickerId).getQuotes([tickerId])).rejects.toThrow();
  });

  test("gives the tracker the price at local midnight", async () => {
    const tzOffsetMin = 540;
    tracker.setTickerIds([tickerId]);
    await waitUntil(() => tracker.getQuote(tickerId, tzOffsetMin)?.dayOpen);
    const expected = market.getPrice(tickerId, Date.parse("2027-01-13T00:00:00+09:00"));
    expect(tracker.getQuote(tickerId, tzOffsetMin).dayOpen).toBe(expected);
  });

  test("delivers prices again after an outage", async () => {
    tracker.setTickerIds([tickerId]);
    await waitForPrice(tickerId, market.getPrice(tickerId));
    getServer().setFault("offline");
    market.setPrice(tickerId, 123.45);
    clock.advance(MINUTE_MS);
    expect(tracker.getQuote(tickerId, 0).stale).toBe(true);
    getServer().setFault("none");
    await waitForPrice(tickerId, 123.45);
    expect(tracker.getQuote(tickerId, 0).stale).toBe(false);
  });
});

test("streams a coin that was added later over the existing socket", async () => {
  tracker.setTickerIds(["crypto:BTC"]);
  await waitForPrice("crypto:BTC", market.getPrice("crypto:BTC"));
  tracker.setTickerIds(["crypto:BTC", "crypto:ETH"]);
  await waitForPrice("crypto:ETH", market.getPrice("crypto:ETH"));
  market.setPrice("crypto:ETH", 2000);
  await waitForPrice("crypto:ETH", 2000);
  expect(servers.crypto.getConnectionCount()).toBe(1);
});
