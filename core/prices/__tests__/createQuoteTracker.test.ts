import { Subject } from "rxjs";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../time/clock";
import { createQuoteTracker } from "../createQuoteTracker";
import { buildCandle, buildSourceQuote, createManualClock, NOW_MS } from "./priceTestSupport";

const TICKER_ID = "mkt:AAPL";
const NEW_YORK = -300;
const UTC = 0;
const UTC_MIDNIGHT_MS = Date.parse("2027-01-12T00:00:00Z");

/** A bar every 5 minutes over the two days before `endMs`. Bar N opens at 100 + N. */
function buildContinuousSeries(endMs = NOW_MS) {
  return Array.from({ length: 576 }, (_, index) =>
    buildCandle(endMs - 2 * DAY_MS + index * 5 * MINUTE_MS, 100 + index),
  );
}

function createFixture({ startMs = NOW_MS, series = buildContinuousSeries(startMs) } = {}) {
  const clock = createManualClock(startMs);
  const quotes$ = new Subject();
  const source = {
    subscribeToQuotes: jest.fn(() => quotes$),
    getDaySeries: jest.fn(async () => series),
  };
  const tracker = createQuoteTracker({ sources: { crypto: source, market: source }, clock });
  tracker.setTickerIds([TICKER_ID]);

  async function emitQuotes(...overrides) {
    const updatedAt = clock.getNowMs();
    quotes$.next(overrides.map((fields) => buildSourceQuote({ updatedAt, ...fields })));
    await new Promise(setImmediate);
  }

  const getQuote = (tzOffsetMin = UTC) => tracker.getQuote(TICKER_ID, tzOffsetMin);
  return { clock, source, tracker, quotes$, emitQuotes, getQuote };
}

describe("prices", () => {
  test("has no quote before the first price", () => {
    expect(createFixture().getQuote()).toBeUndefined();
  });

  test.each([0, null])("keeps 76.50 after a price of %s", async (price) => {
    const { emitQuotes, getQuote } = createFixture();
    await emitQuotes({ price: 76.5 });
    await emitQuotes({ price });
    expect(getQuote().price).toBe(76.5);
  });

  test("emits only accepted prices on sourceQuotes$", async () => {
    const { tracker, emitQuotes } = createFixture();
    const prices = [];
    tracker.sourceQuotes$.subscribe((quotes) => prices.push(...quotes.map(({ price }) => price)));
    await emitQuotes({ price: 76.5 }, { price: 0 }, { tickerId: "mkt:OTHER" });
    expect(prices).toEqual([76.5]);
  });

  test("turns the 13 of 16 tickers that responses omit stale after 30 s", async () => {
    const { tracker, clock, emitQuotes } = createFixture();
    const tickerIds = Array.from({ length: 16 }, (_, index) => `mkt:S${index}`);
    tracker.setTickerIds(tickerIds);
    await emitQuotes(...tickerIds.map((tickerId) => ({ tickerId, price: 10 })));
    clock.advance(30_000);
    await emitQuotes(...tickerIds.slice(0, 3).map((tickerId) => ({ tickerId, price: 11 })));
    expect(tickerIds.map((tickerId) => tracker.getQuote(tickerId, UTC))).toMatchObject([
      ...Array(3).fill({ price: 11, stale: false }),
      ...Array(13).fill({ price: 10, stale: true }),
    ]);
  });

  test("clears stale on the next confirmation", async () => {
    const { clock, emitQuotes, getQuote } = createFixture();
    await emitQuotes({});
    clock.advance(MINUTE_MS);
    expect(getQuote().stale).toBe(true);
    await emitQuotes({});
    expect(getQuote().stale).toBe(false);
  });
});

describe("daily change", () => {
  const BEFORE_OPEN = {
    startMs: Date.parse("2027-01-12T09:29:00-05:00"),
    series: [buildCandle(Date.parse("2027-01-11T15:55:00-05:00"), 99, 100)],
  };

  test("is 0% for a New York user before the open", async () => {
    const { emitQuotes, getQuote } = createFixture(BEFORE_OPEN);
    await emitQuotes({ price: 100, isMarketClosed: true });
    expect(getQuote(NEW_YORK)).toMatchObject({ changePct: 0, isMarketClosed: true, stale: false });
  });

  test("is +11% after a close of 100, an open of 110 and a price of 111", async () => {
    const { clock, emitQuotes, getQuote } = createFixture(BEFORE_OPEN);
    await emitQuotes({ price: 100, isMarketClosed: true });
    clock.advance(MINUTE_MS);
    await emitQuotes({ price: 110 });
    await emitQuotes({ price: 111 });
    expect(getQuote(NEW_YORK)).toMatchObject({ changePct: 11, dayLow: 110, dayHigh: 111 });
  });

  test("is 0% while closed when the official close differs from the last bar", async () => {
    const { emitQuotes, getQuote } = createFixture(BEFORE_OPEN);
    await emitQuotes({ price: 100.15, isMarketClosed: true });
    expect(getQuote(NEW_YORK).changePct).toBe(0);
  });

  test("serves every offset from one series", async () => {
    const { source, emitQuotes, getQuote } = createFixture();
    await emitQuotes({});
    expect([UTC, NEW_YORK, 345].map((offset) => getQuote(offset).dayOpen)).toEqual([484, 544, 415]);
    expect(source.getDaySeries).toHaveBeenCalledTimes(1);
  });

  test("restarts from the first live price after midnight", async () => {
    const { clock, emitQuotes, getQuote } = createFixture({ startMs: UTC_MIDNIGHT_MS - 5000 });
    await emitQuotes({ price: 199 });
    clock.advance(10_000);
    await emitQuotes({ price: 200 });
    await emitQuotes({ price: 202 });
    expect(getQuote()).toMatchObject({ dayOpen: 200, changePct: 1 });
  });

  test("restarts a delayed ticker only when its feed reaches midnight", async () => {
    const startMs = UTC_MIDNIGHT_MS + 8 * MINUTE_MS;
    const series = [buildCandle(UTC_MIDNIGHT_MS - 5 * MINUTE_MS, 50)];
    const { clock, emitQuotes, getQuote } = createFixture({ startMs, series });
    await emitQuotes({ price: 51, delayMin: 10 });
    clock.advance(2 * MINUTE_MS);
    await emitQuotes({ price: 52, delayMin: 10 });
    expect(getQuote().dayOpen).toBe(52);
  });

  test("stays that of its own day while the price is stale", async () => {
    const { clock, emitQuotes, getQuote } = createFixture();
    await emitQuotes({});
    const { changePct } = getQuote();
    clock.advance(DAY_MS);
    expect(getQuote()).toMatchObject({ changePct, stale: true });
  });

  test("is missing while midnight lies in a gap of the series", async () => {
    const { clock, source, emitQuotes, getQuote } = createFixture();
    await emitQuotes({});
    source.getDaySeries.mockRejectedValue(new Error("offline"));
    clock.advance(12 * HOUR_MS);
    await emitQuotes({ price: 120 });
    expect(getQuote()).toMatchObject({ price: 120, changePct: null });
  });

  test("comes from a new series after a gap", async () => {
    const { clock, source, emitQuotes, getQuote } = createFixture();
    await emitQuotes({});
    source.getDaySeries.mockResolvedValue([buildCandle(UTC_MIDNIGHT_MS + DAY_MS, 80)]);
    clock.advance(12 * HOUR_MS);
    await emitQuotes({ price: 120 });
    expect(getQuote().changePct).toBe(50);
  });

  test("appears once a failed series lookup has been retried", async () => {
    const { clock, source, emitQuotes, getQuote } = createFixture();
    source.getDaySeries.mockRejectedValueOnce(new Error("offline"));
    await emitQuotes({});
    expect(getQuote()).toMatchObject({ price: 100, dayOpen: null, sparkline: [] });
    clock.advance(10_000);
    await emitQuotes({});
    expect(getQuote().dayOpen).toBe(484);
  });
});

describe("sparkline and memoization", () => {
  test("covers 24 hours in 48 points and ends with the price", async () => {
    const { emitQuotes, getQuote } = createFixture();
    await emitQuotes({ price: 700 });
    const { sparkline } = getQuote();
    expect([sparkline.length, sparkline[0], sparkline.at(-1)]).toEqual([48, 389, 700]);
  });

  test("returns the same quote while nothing changes", async () => {
    const { clock, emitQuotes, getQuote } = createFixture();
    await emitQuotes({});
    const quote = getQuote();
    clock.advance(1000);
    expect(getQuote()).toBe(quote);
  });

  test("keeps the sparkline array when a price is only confirmed", async () => {
    const { clock, emitQuotes, getQuote } = createFixture();
    await emitQuotes({});
    const { sparkline } = getQuote();
    clock.advance(5000);
    await emitQuotes({});
    expect(getQuote().sparkline).toBe(sparkline);
  });
});

describe("tracked set", () => {
  test("keeps the quote of a ticker that stays in the set", async () => {
    const { tracker, emitQuotes, getQuote } = createFixture();
    await emitQuotes({});
    const quote = getQuote();
    tracker.setTickerIds([TICKER_ID, "mkt:MSFT"]);
    expect(getQuote()).toBe(quote);
  });

  test("requests no series for a ticker without a price", async () => {
    const { tracker, source, emitQuotes } = createFixture();
    tracker.setTickerIds([TICKER_ID, "mkt:INVALID"]);
    await emitQuotes({});
    expect(source.getDaySeries.mock.calls).toEqual([[TICKER_ID]]);
  });

  test("starts no waiting series request after stop", async () => {
    const { tracker, source, emitQuotes } = createFixture();
    const tickerIds = Array.from({ length: 50 }, (_, index) => `mkt:S${index}`);
    tracker.setTickerIds(tickerIds);
    const emission = emitQuotes(...tickerIds.map((tickerId) => ({ tickerId })));
    tracker.stop();
    await emission;
    expect(source.getDaySeries).toHaveBeenCalledTimes(4);
  });

  test("loads the series of a ticker added later before the backlog", async () => {
    const { tracker, source, emitQuotes } = createFixture();
    const tickerIds = Array.from({ length: 50 }, (_, index) => `mkt:S${index}`);
    tracker.setTickerIds(tickerIds);
    tracker.setTickerIds([...tickerIds, "mkt:NEW"]);
    await emitQuotes(...[...tickerIds, "mkt:NEW"].map((tickerId) => ({ tickerId })));
    expect(source.getDaySeries.mock.calls.slice(3, 6).flat()).toEqual([
      "mkt:S3",
      "mkt:NEW",
      "mkt:S4",
    ]);
  });

  test("unsubscribes on stop", () => {
    const { tracker, quotes$ } = createFixture();
    tracker.stop();
    expect(quotes$.observed).toBe(false);
  });
});
