import { DAY_MS } from "../../../time/clock";
import {
  createManualClock,
  type ManualClock,
  NOW_MS,
  type StubServer,
  startStubServer,
} from "../../__tests__/priceTestSupport";
import type { CryptoSource } from "../../priceSource";
import { createCoinbaseSource } from "../createCoinbaseSource";

function buildProduct(symbol, overrides = {}) {
  return {
    id: `${symbol}-USD`,
    base_currency: symbol,
    quote_currency: "USD",
    quote_increment: "0.01",
    status: "online",
    ...overrides,
  };
}

const SYMBOLS = ["WBTC", "BCH", "BTC", "ETH", "SOL"];

let server: StubServer;
let bodyByPath: Record<string, unknown>;
let clock: ManualClock;
let source: CryptoSource;

beforeEach(async () => {
  bodyByPath = {
    "/products": SYMBOLS.map((symbol) => buildProduct(symbol)),
    "/currencies": [
      { id: "BTC", name: "Bitcoin" },
      { id: "BCH", name: "Bitcoin Cash" },
      { id: "WBTC", name: "Wrapped Bitcoin" },
    ],
  };
  server = await startStubServer(({ pathname }) =>
    pathname in bodyByPath ? { body: bodyByPath[pathname] } : { status: 500, body: "" },
  );
  clock = createManualClock();
  source = createCoinbaseSource({ baseUrl: server.baseUrl, webSocketUrl: "ws://127.0.0.1", clock });
});

afterEach(() => server.close());

const getSymbols = (tickers) => tickers.map(({ symbol }) => symbol);

test("lists only online USD products with valid symbols", async () => {
  bodyByPath["/products"] = [
    buildProduct("OLD", { status: "delisted" }),
    buildProduct("DOT", { quote_currency: "EUR" }),
    buildProduct("A/B"),
    null,
    buildProduct("1INCH"),
  ];
  expect(getSymbols(await source.listTickers())).toEqual(["1INCH"]);
});

test("names coins by their symbols when /currencies fails", async () => {
  delete bodyByPath["/currencies"];
  expect((await source.searchTickers("BTC"))[0].name).toBe("BTC");
});

test("loads the product list once for several searches", async () => {
  await Promise.all([source.searchTickers("b"), source.searchTickers("bt")]);
  await source.searchTickers("btc");
  expect(server.requestUrls.filter(({ pathname }) => pathname === "/products")).toHaveLength(1);
});

test("keeps the product list when its refresh fails", async () => {
  await source.listTickers();
  bodyByPath = {};
  clock.advance(DAY_MS);
  expect(getSymbols(await source.listTickers())).toEqual(SYMBOLS);
});

test.each([
  [" btc ", ["BTC", "WBTC"]],
  ["BTC-USD", ["BTC", "WBTC"]],
  ["bitcoin", ["BTC", "BCH", "WBTC"]],
  ["", []],
])("ranks the results for %j as %j", async (query, expected) => {
  expect(getSymbols(await source.searchTickers(query))).toEqual(expected);
});

test("takes the precision from the quote increment", async () => {
  bodyByPath["/products"] = [buildProduct("XRP", { quote_increment: "0.00010000" })];
  bodyByPath["/products/XRP-USD/ticker"] = { price: "2.1405" };
  expect(await source.getQuotes(["crypto:XRP"])).toMatchObject([{ price: 2.1405, precision: 4 }]);
});

test("keeps the valid prices of a bulk response beside zero, null and malformed ones", async () => {
  bodyByPath["/products/stats"] = {
    "BTC-USD": { stats_24hour: { last: "0" } },
    "BCH-USD": { stats_24hour: { last: null } },
    "SOL-USD": null,
    "ETH-USD": { stats_24hour: { last: "2000.5" } },
  };
  const quotes = await source.getQuotes(SYMBOLS.map((symbol) => `crypto:${symbol}`));
  expect(quotes).toMatchObject([{ tickerId: "crypto:ETH", price: 2000.5 }]);
});

test("reads low and high before open", async () => {
  bodyByPath["/products/BTC-USD/candles"] = [[NOW_MS / 1000, 1, 4, 2, 3, 9]];
  expect(await source.getDaySeries("crypto:BTC")).toEqual([
    { time: NOW_MS, low: 1, high: 4, open: 2, close: 3, volume: 9 },
  ]);
});

test("sorts candles and drops repeated, malformed and too early rows", async () => {
  const buildRow = (timeMs) => [timeMs / 1000, 1, 1, 1, 1, 1];
  bodyByPath["/products/BTC-USD/candles"] = [
    buildRow(NOW_MS),
    [NOW_MS / 1000 - 900, null],
    buildRow(NOW_MS - DAY_MS),
    buildRow(NOW_MS - 6 * DAY_MS),
  ];
  const candles = await source.getCandles("crypto:BTC", "15m");
  expect(candles.map(({ time }) => time)).toEqual([NOW_MS - DAY_MS, NOW_MS]);
});
