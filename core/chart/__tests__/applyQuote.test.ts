import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../../time/clock";
import { applyQuote } from "../applyQuote";
import { buildCandle, buildSeries, OPEN_MS } from "./chartTestSupport";

const LAST_CANDLE = buildCandle(OPEN_MS);

/** Applies a quote from `elapsedMs` after the open to a series confirmed just before it. */
function applyQuoteAfter(elapsedMs, overrides = {}, interval = "1m") {
  const updatedAt = OPEN_MS + elapsedMs;
  const quote = { tickerId: "mkt:AAPL", price: 105, delayMin: 0, updatedAt, ...overrides };
  return applyQuote(buildSeries([LAST_CANDLE], updatedAt - SECOND_MS), quote, interval);
}

test("moves the close and the high of the last candle", () => {
  const { lastCandle } = applyQuoteAfter(59 * SECOND_MS);
  expect(lastCandle).toEqual({ ...LAST_CANDLE, high: 105, close: 105 });
});

test("keeps the array of completed candles while the last one changes", () => {
  const series = buildSeries([LAST_CANDLE], OPEN_MS);
  const quote = { tickerId: "mkt:AAPL", price: 98, delayMin: 0, updatedAt: OPEN_MS };
  expect(applyQuote(series, quote, "1m").completedCandles).toBe(series.completedCandles);
});

test("opens a candle with the first price of the next period", () => {
  expect(applyQuoteAfter(MINUTE_MS)).toMatchObject({
    completedCandles: [LAST_CANDLE],
    lastCandle: { time: OPEN_MS + MINUTE_MS, open: 105, high: 105, low: 105, close: 105 },
  });
});

test.each([
  [45, OPEN_MS],
  [61, OPEN_MS + HOUR_MS],
])("aligns hourly candles to an open at 09:30, %i min later", (elapsedMin, expectedTime) => {
  expect(applyQuoteAfter(elapsedMin * MINUTE_MS, {}, "1h").lastCandle.time).toBe(expectedTime);
});

test("dates a delayed price by the time of its trade", () => {
  const { lastCandle } = applyQuoteAfter(16 * MINUTE_MS, { delayMin: 15 });
  expect(lastCandle).toMatchObject({ time: OPEN_MS + MINUTE_MS, close: 105 });
});

test("follows a real-time exchange that is labelled as delayed", () => {
  const { lastCandle } = applyQuoteAfter(SECOND_MS, { delayMin: 15 });
  expect(lastCandle).toMatchObject({ time: OPEN_MS, close: 105 });
});

test.each([
  ["a closed market", MINUTE_MS, { isMarketClosed: true }],
  ["a stale quote", MINUTE_MS, { stale: true }],
  ["a repeated price", 5 * MINUTE_MS, { price: LAST_CANDLE.close }],
  ["a quote from before the last candle", -SECOND_MS, {}],
])("changes no candle for %s", (_, elapsedMs, overrides) => {
  expect(applyQuoteAfter(elapsedMs, overrides)).toMatchObject({
    completedCandles: [],
    lastCandle: LAST_CANDLE,
  });
});

test("does not fill the periods in which a coin did not trade", () => {
  expect(applyQuoteAfter(5.5 * MINUTE_MS, { tickerId: "crypto:BTC" })).toMatchObject({
    completedCandles: [LAST_CANDLE],
    lastCandle: { time: OPEN_MS + 5 * MINUTE_MS },
  });
});

test("returns null when a stock trades again after a pause", () => {
  expect(applyQuoteAfter(5 * MINUTE_MS)).toBeNull();
});

test("returns null after 30 s without a quote", () => {
  const updatedAt = OPEN_MS + 30 * SECOND_MS;
  const quote = { tickerId: "crypto:BTC", price: 105, delayMin: 0, updatedAt };
  expect(applyQuote(buildSeries([LAST_CANDLE], OPEN_MS), quote, "1h")).toBeNull();
});
