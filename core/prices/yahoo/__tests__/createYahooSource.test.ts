import {
  createManualClock,
  NOW_MS,
  type StubServer,
  startStubServer,
} from "../../__tests__/priceTestSupport";
import { TickerNotFoundError } from "../../priceSource";
import { createYahooSource } from "../createYahooSource";

const NOW_SEC = NOW_MS / 1000;
const OPEN_SEC = NOW_SEC - 5400;
const DAY_SEC = 86_400;

const META = {
  currency: "USD",
  instrumentType: "EQUITY",
  exchangeName: "NMS",
  gmtoffset: -18_000,
  priceHint: 2,
  regularMarketPrice: 50,
  regularMarketTime: NOW_SEC,
  currentTradingPeriod: { regular: { start: OPEN_SEC, end: OPEN_SEC + 23_400 } },
};

let server: StubServer;
afterEach(() => server.close());

async function createSource(getResponse) {
  server = await startStubServer(getResponse);
  return createYahooSource({ baseUrl: server.baseUrl, clock: createManualClock() });
}

function buildSpark(metaBySymbol) {
  const result = Object.entries(metaBySymbol).map(([symbol, meta]) => ({
    symbol,
    response: meta && [{ meta: { ...META, ...meta } }],
  }));
  return { body: { spark: { result, error: null } } };
}

/** Each row is [time, open, high, low, close, volume]. */
function buildChart(rows, meta = {}) {
  const getColumn = (index) => rows.map((row) => row[index]);
  const [timestamp, open, high, low, close, volume] = [0, 1, 2, 3, 4, 5].map(getColumn);
  const bars = { timestamp, indicators: { quote: [{ open, high, low, close, volume }] } };
  const result = rows.length > 0 ? bars : { indicators: { quote: [{}] } };
  return { body: { chart: { result: [{ meta: { ...META, ...meta }, ...result }], error: null } } };
}

const buildRow = (timeSec, price = 10) => [timeSec, price, price, price, price, 1];

describe("getQuotes", () => {
  async function getQuote(meta) {
    const source = await createSource(() => buildSpark({ X: meta }));
    return (await source.getQuotes(["mkt:X"]))[0];
  }

  test.each([
    ["GBp", "GBP", 3.3705, 4],
    ["ZAc", "ZAR", 3.3705, 4],
    ["ILA", "ILS", 3.3705, 4],
    ["USX", "USD", 3.3705, 4],
    ["KWF", "KWD", 0.33705, 5],
    ["GBP", "GBP", 337.05, 2],
    [null, null, 337.05, 2],
  ])("converts 337.05 %s to %s %d", async (quotedCurrency, currency, price, precision) => {
    const quote = await getQuote({ currency: quotedCurrency, regularMarketPrice: 337.05 });
    expect(quote).toMatchObject({ currency, price, precision });
  });

  test.each([
    ["NYQ", 0],
    ["CMX", 10],
    ["LSE", 15],
    ["JPX", 20],
  ])("gives exchange %s a delay of %d min", async (exchangeName, delayMin) => {
    expect(await getQuote({ exchangeName })).toMatchObject({ delayMin });
  });

  test.each([
    ["a stock in session", {}, false],
    ["a stock that has not traded since the open", { regularMarketTime: OPEN_SEC - 1 }, true],
    [
      "a stock at the close",
      { currentTradingPeriod: { regular: { start: 0, end: NOW_SEC } } },
      true,
    ],
    ["a delayed future", { instrumentType: "FUTURE", regularMarketTime: NOW_SEC - 600 }, false],
    ["an idle future", { instrumentType: "FUTURE", regularMarketTime: NOW_SEC - 1801 }, true],
  ])("sets isMarketClosed for %s", async (_title, meta, isMarketClosed) => {
    expect(await getQuote(meta)).toMatchObject({ isMarketClosed });
  });

  test("stamps a quote with the time of the response, not of the trade", async () => {
    expect(await getQuote({ regularMarketTime: NOW_SEC - 900 })).toMatchObject({
      updatedAt: NOW_MS,
    });
  });

  test("keeps the valid rows beside zero, null, malformed and missing ones", async () => {
    const source = await createSource(() =>
      buildSpark({ A: { regularMarketPrice: 0 }, B: { regularMarketPrice: null }, C: null, D: {} }),
    );
    const quotes = await source.getQuotes(["mkt:A", "mkt:B", "mkt:C", "mkt:D", "mkt:E"]);
    expect(quotes).toMatchObject([{ tickerId: "mkt:D", price: 50 }]);
  });

  test("keeps the requested id when Yahoo answers under an alias", async () => {
    const source = await createSource(() => buildSpark({ "TWD=X": {} }));
    expect(await source.getQuotes(["mkt:USDTWD=X"])).toMatchObject([{ tickerId: "mkt:USDTWD=X" }]);
  });

  test("keeps one batch when another fails", async () => {
    const source = await createSource(({ searchParams }) =>
      searchParams.get("symbols") === "S20" ? buildSpark({ S20: {} }) : { status: 500, body: "" },
    );
    const tickerIds = Array.from({ length: 21 }, (_, index) => `mkt:S${index}`);
    expect(await source.getQuotes(tickerIds)).toMatchObject([{ tickerId: "mkt:S20" }]);
  });
});

describe("getCandles", () => {
  async function getCandles(rows, meta = {}, interval = "5m") {
    const source = await createSource(() => buildChart(rows, meta));
    return source.getCandles("mkt:X", interval);
  }

  const getTimesSec = (candles) => candles.map(({ time }) => time / 1000);

  test("converts pence and removes float32 noise", async () => {
    const candles = await getCandles([buildRow(OPEN_SEC, Math.fround(337.05))], {
      currency: "GBp",
    });
    expect(candles[0].close).toBe(3.3705);
  });

  test("drops a bar with any null price", async () => {
    const rows = [buildRow(OPEN_SEC), [OPEN_SEC + 300, 1, 1, 1, null, 0], buildRow(OPEN_SEC + 600)];
    expect(getTimesSec(await getCandles(rows))).toEqual([OPEN_SEC, OPEN_SEC + 600]);
  });

  test("merges the off-grid row into the bar that contains it", async () => {
    const candles = await getCandles([[OPEN_SEC, 10, 11, 9, 10, 5], buildRow(OPEN_SEC + 77, 12)]);
    expect(candles).toEqual([
      { time: OPEN_SEC * 1000, open: 10, high: 12, low: 9, close: 12, volume: 6 },
    ]);
  });

  test("starts a bar for an off-grid row that no bar contains", async () => {
    const candles = await getCandles([buildRow(OPEN_SEC), buildRow(OPEN_SEC + 677)]);
    expect(getTimesSec(candles)).toEqual([OPEN_SEC, OPEN_SEC + 600]);
  });

  test("keeps the closing row at the end of a session", async () => {
    const end = NOW_SEC - DAY_SEC;
    const meta = { tradingPeriods: [[{ start: end - 23_400, end }]] };
    const candles = await getCandles([buildRow(end - 1800), buildRow(end)], meta, "1h");
    expect(getTimesSec(candles)).toEqual([end - 1800, end]);
  });

  test("drops rows after the requested period", async () => {
    const candles = await getCandles([buildRow(OPEN_SEC), buildRow(OPEN_SEC + 7200)], {}, "1h");
    expect(getTimesSec(candles)).toEqual([OPEN_SEC]);
  });

  test("returns no candles for a response without bars", async () => {
    expect(await getCandles([])).toEqual([]);
  });

  test("retries a future without bars over 8 days and trims the result", async () => {
    const rows = [buildRow(OPEN_SEC - 6 * DAY_SEC), buildRow(OPEN_SEC)];
    const source = await createSource(({ searchParams }) =>
      buildChart(searchParams.has("range") ? [] : rows, { instrumentType: "FUTURE" }),
    );
    expect(getTimesSec(await source.getCandles("mkt:GC=F", "5m"))).toEqual([OPEN_SEC]);
  });

  test("rejects a retired symbol with TickerNotFoundError", async () => {
    await expect(getCandles([], { regularMarketPrice: null })).rejects.toThrow(TickerNotFoundError);
  });

  test("does not take an HTML 404 for an unknown symbol", async () => {
    const source = await createSource(() => ({ status: 404, body: "<html></html>" }));
    await expect(source.getCandles("mkt:X", "5m")).rejects.toMatchObject({ status: 404 });
  });

  test("sends no request for a malformed ticker id", async () => {
    const source = await createSource(() => buildChart([]));
    await expect(source.getCandles("mkt:..", "5m")).rejects.toThrow(TickerNotFoundError);
    expect(server.requestUrls).toEqual([]);
  });
});

test("getDaySeries ends the previous session at its official close", async () => {
  const rows = [buildRow(OPEN_SEC - 63_300, 295.15), buildRow(OPEN_SEC, 290)];
  const source = await createSource(() => buildChart(rows, { previousClose: 295.3 }));
  expect(await source.getDaySeries("mkt:IBM")).toMatchObject([{ close: 295.3 }, { close: 290 }]);
});

describe("searchTickers", () => {
  async function searchTickers(query, quotes) {
    const source = await createSource(() => ({ body: { quotes } }));
    return source.searchTickers(query);
  }

  test("puts the exact symbol first", async () => {
    const rows = ["GBTC", "BTC"].map((symbol) => ({ symbol, quoteType: "ETF" }));
    expect(await searchTickers("btc", rows)).toMatchObject([{ id: "mkt:BTC" }, { id: "mkt:GBTC" }]);
  });

  test("drops unsupported types and rows without a valid symbol", async () => {
    const tickers = await searchTickers("gold", [
      { symbol: "BTC-USD", quoteType: "CRYPTOCURRENCY" },
      { quoteType: "EQUITY" },
      { symbol: "A B", quoteType: "EQUITY" },
      { symbol: "GC=F", quoteType: "FUTURE", shortname: "Gold    Feb 27 " },
    ]);
    expect(tickers).toMatchObject([{ id: "mkt:GC=F", kind: "commodity", name: "Gold Feb 27" }]);
  });

  test("removes diacritics from the query", async () => {
    await searchTickers("Nestlé", []);
    expect(server.requestUrls[0].searchParams.get("q")).toBe("Nestle");
  });
});
