import fc from "fast-check";
import { ACTIVITY_NAME, getStaleMask } from "../buildActivityProps";
import { buildProps, createQuote, NOW_MS } from "./fixtures";

const bitcoin = createQuote();
const apple = createQuote({
  tickerId: "mkt:AAPL",
  name: "Apple Inc.",
  kind: "stock",
  price: 231.46,
});
const news = { title: "Rates held", source: "Market Wire", link: "https://wire.example/a?b=1" };

describe("buildActivityProps", () => {
  it("formats the featured ticker in full and for the pill", () => {
    expect(buildProps([bitcoin]).featured).toMatchObject({
      symbol: "BTC",
      name: "Bitcoin",
      price: "$67,412.80",
      change: "+2.41%",
      compactPrice: "67,413",
      direction: "up",
      status: "live",
    });
  });

  it("formats one quote for each decimal separator", () => {
    expect(buildProps([apple]).featured.compactPrice).toBe("231.46");
    expect(buildProps([apple], { decimalSeparator: "," }).featured.compactPrice).toBe("231,46");
  });

  it("shows the new price of a ticker that it formatted before", () => {
    buildProps([apple]);
    expect(buildProps([{ ...apple, price: 232.1 }]).featured.price).toBe("$232.10");
  });

  it("wraps rotationIndex around the tickers", () => {
    const symbols = [0, 1, 2, 3].map(
      (rotationIndex) => buildProps([bitcoin, apple], { rotationIndex }).featured.symbol,
    );
    expect(symbols).toEqual(["BTC", "AAPL", "BTC", "AAPL"]);
  });

  it("links to the featured ticker", () => {
    expect(buildProps([bitcoin, apple], { rotationIndex: 1 }).url).toBe(
      "skerry://ticker/mkt%3AAAPL",
    );
  });

  it("rejects an empty tickerIds", () => {
    expect(() => buildProps([])).toThrow("selects no ticker among 0 tickerIds");
  });

  it.each([
    ["live", { updatedAt: NOW_MS - 29_999 }],
    ["stale", { updatedAt: NOW_MS - 30_000 }],
    ["stale", { stale: true }],
    ["stale", { stale: true, delayMin: 15 }],
    ["delayed", { delayMin: 15 }],
    ["closed", { isMarketClosed: true, updatedAt: NOW_MS - 600_000 }],
  ])("gives the status %s for %j", (expected, overrides) => {
    expect(buildProps([createQuote(overrides)]).featured.status).toBe(expected);
  });

  it("shows a dash for a ticker that never had a price", () => {
    const { featured } = buildProps([], { tickerIds: ["mkt:AAPL"] });
    expect(featured).toMatchObject({ symbol: "AAPL", price: "—", status: "noPrice", time: "" });
  });

  it("gives only the stale ticker its last local time", () => {
    const { tickers } = buildProps([bitcoin, { ...apple, updatedAt: NOW_MS - 180_000 }]);
    expect(tickers.map((ticker) => ticker.time)).toEqual([undefined, "09:38"]);
  });

  it("ends the freshness bar 30 s after the price was confirmed", () => {
    expect(buildProps([bitcoin]).featured.staleAt).toBe(bitcoin.updatedAt + 30_000);
  });

  it("links to the article during a takeover", () => {
    expect(buildProps([bitcoin], { news }).url).toBe(
      "skerry://article?url=https%3A%2F%2Fwire.example%2Fa%3Fb%3D1",
    );
  });

  it("links to the News tab when the article's link is too long", () => {
    const link = `https://wire.example/${"a".repeat(2000)}`;
    expect(buildProps([bitcoin], { news: { ...news, link } }).url).toBe("skerry://news");
  });

  it("truncates a headline without splitting a surrogate pair", () => {
    const props = buildProps([bitcoin], { news: { ...news, title: "📈".repeat(500) } });
    expect(props.news.title).toMatch(/^(📈)+…$/u);
  });

  it("keeps a takeover push of six tickers under 4 KB", () => {
    const text = fc.string({
      unit: fc.constantFrom('"', "\\", "\u0001", "a", "é", "株", "📈"),
      maxLength: 600,
      size: "max",
    });
    const quote = fc.record({
      tickerId: fc.stringMatching(/^mkt:[A-Z^&=]{20,30}$/),
      name: text,
      price: fc.double({ min: 1e-12, max: 1e12, noNaN: true }),
      precision: fc.integer({ min: 0, max: 12 }),
      changePct: fc.double({ min: -100, max: 1e6, noNaN: true }),
      sparkline: fc.array(fc.double({ min: 1, max: 2, noNaN: true }), {
        minLength: 30,
        maxLength: 100,
      }),
      stale: fc.constant(true),
    });
    const link = fc.nat(1000).map((length) => `https://wire.example/${"a".repeat(length)}`);
    const quotes = fc.array(quote.map(createQuote), { minLength: 6, maxLength: 6 });
    fc.assert(
      fc.property(quotes, fc.record({ title: text, source: text, link }), (quotes, news) => {
        const props = buildProps(quotes, { news, decimalSeparator: "," });
        const aps = {
          timestamp: 1_800_000_000,
          event: "update",
          "stale-date": 1_800_000_030,
          "content-state": { name: ACTIVITY_NAME, props: JSON.stringify(props) },
          alert: { title: props.news.source, body: props.news.title, sound: "silence.caf" },
        };
        expect(Buffer.byteLength(JSON.stringify({ aps }))).toBeLessThan(4096);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe("getStaleMask", () => {
  it("sets the bit of each stale ticker", () => {
    expect(getStaleMask(buildProps([bitcoin, { ...apple, stale: true }]))).toBe(0b10);
  });
});
