import { createQuote, NOW_MS } from "../../island/__tests__/fixtures";
import { HOUR_MS, MINUTE_MS } from "../../time/clock";
import { buildSnapshot, createHeadline } from "./fixtures";

function getTickerAfter(quote, elapsedMs) {
  const entries = buildSnapshot([quote]).timelines.ChartWidget;
  const { props } = entries.findLast(({ displayAt }) => displayAt <= NOW_MS + elapsedMs);
  return JSON.parse(props.tickerJsonById[quote.tickerId]);
}

describe("buildWidgetSnapshot", () => {
  it("keeps every digit of a tiny price", () => {
    expect(getTickerAfter(createQuote({ price: 0.00001462, precision: 8 }), 0).price).toBe(
      "$0.00001462",
    );
  });

  it("states the local time of the quote", () => {
    expect(getTickerAfter(createQuote(), 0).caption).toBe("as of 09:41");
  });

  it("states the date of the quote after local midnight", () => {
    expect(getTickerAfter(createQuote(), 15 * HOUR_MS).caption).toBe("as of Jun 10");
  });

  it("dims a price after 15 minutes", () => {
    expect(getTickerAfter(createQuote(), 14 * MINUTE_MS).isDimmed).toBe(false);
    expect(getTickerAfter(createQuote(), 15 * MINUTE_MS).isDimmed).toBe(true);
  });

  it("dims a stale price at once", () => {
    expect(getTickerAfter(createQuote({ stale: true }), 0).isDimmed).toBe(true);
  });

  it("dims a closed market only after 3 hours", () => {
    const quote = createQuote({ isMarketClosed: true });
    expect(getTickerAfter(quote, 2 * HOUR_MS)).toMatchObject({ note: "Closed", isDimmed: false });
    expect(getTickerAfter(quote, 3 * HOUR_MS).isDimmed).toBe(true);
  });

  it("orders the entries when midnight comes before the dimming", () => {
    const nowMs = Date.UTC(2026, 5, 11, 3, 55);
    const entries = buildSnapshot([createQuote()], { nowMs }).timelines.TickerWidget;
    expect(entries.map(({ displayAt }) => (displayAt - nowMs) / MINUTE_MS)).toEqual([
      0, 5, 15, 180,
    ]);
  });

  it("offers every ticker in the symbol picker", () => {
    const quotes = [createQuote(), createQuote({ tickerId: "mkt:GC=F", name: "Gold futures" })];
    expect(buildSnapshot(quotes).symbolOptions).toEqual([
      { name: "BTC", subtitle: "Bitcoin", value: "crypto:BTC" },
      { name: "Gold", subtitle: "Gold futures", value: "mkt:GC=F" },
    ]);
  });

  it("takes the first three headlines", () => {
    const headlines = ["A", "B", "C", "D"].map(createHeadline);
    const [entry] = buildSnapshot([], { headlines }).timelines.NewsWidget;
    expect(entry.props.headlines.map(({ title }) => title)).toEqual(["A", "B", "C"]);
  });

  it.each([
    ["no quote", undefined],
    [
      "no day series",
      createQuote({ dayOpen: null, changePct: null, dayLow: null, dayHigh: null, sparkline: [] }),
    ],
  ])("holds no value that UserDefaults rejects for a ticker with %s", (_, quote) => {
    const snapshot = buildSnapshot([createQuote()], { getQuote: () => quote });
    expect(JSON.stringify(snapshot, (_key, value) => value ?? null)).not.toContain("null");
  });
});
