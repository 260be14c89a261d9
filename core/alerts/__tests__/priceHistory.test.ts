import { MINUTE_MS } from "../../time/clock";
import { createPriceHistory } from "../priceHistory";

function buildCandle(minute, open, close) {
  const [low, high] = [Math.min(open, close), Math.max(open, close)];
  return { time: minute * MINUTE_MS, open, high, low, close };
}

function getPriceAt(history, minute) {
  return history.getSampleAt(minute * MINUTE_MS)?.price;
}

/** Records `price` every 10 s from `startMinute` to `endMinute`. */
function recordSteadyPrice(history, price, startMinute, endMinute) {
  for (let time = startMinute * MINUTE_MS; time <= endMinute * MINUTE_MS; time += 10_000) {
    history.recordPrice(price, time);
  }
}

it("returns the last price at or before a time", () => {
  const history = createPriceHistory();
  history.recordPrice(100, 10_000);
  history.recordPrice(101, 20_000);

  const prices = [9999, 10_000, 19_999, 20_000].map((time) => history.getSampleAt(time)?.price);
  expect(prices).toEqual([undefined, 100, 100, 101]);
});

it("has no price during an outage of the source", () => {
  const history = createPriceHistory();
  recordSteadyPrice(history, 100, 0, 1);
  recordSteadyPrice(history, 105, 10, 11);

  expect([1, 5, 10].map((minute) => getPriceAt(history, minute))).toEqual([100, undefined, 105]);
});

it("asks for a backfill after the first price and after each outage", () => {
  const history = createPriceHistory();
  const flags = [0, 10_000, 60_000].map((time) => {
    history.recordPrice(100, time);
    const hasNewGap = history.hasNewGap();
    history.backfill([], 0);
    return hasNewGap;
  });

  expect(flags).toEqual([true, false, true]);
});

it("fills an outage from candles and keeps the recorded prices around it", () => {
  const history = createPriceHistory();
  recordSteadyPrice(history, 100, 1, 2);
  recordSteadyPrice(history, 105, 10, 11);
  history.backfill([buildCandle(1, 90, 90), buildCandle(5, 102, 103), buildCandle(10, 90, 90)], 0);

  const prices = [1, 4, 5, 6, 10, 11].map((minute) => getPriceAt(history, minute));
  expect(prices).toEqual([100, 100, 102, 103, 105, 105]);
});

it("leaves a gap that precedes the first candle", () => {
  const history = createPriceHistory();
  recordSteadyPrice(history, 100, 0, 1);
  recordSteadyPrice(history, 105, 10, 11);
  history.backfill([buildCandle(8, 104, 104)], 0);

  expect([5, 9].map((minute) => getPriceAt(history, minute))).toEqual([undefined, 104]);
});

it("holds the previous close overnight", () => {
  const history = createPriceHistory();
  history.recordPrice(110, 1052 * MINUTE_MS);
  history.backfill([buildCandle(0, 99, 100), buildCandle(1050, 110, 110)], 0);

  expect(getPriceAt(history, 1049)).toBe(100);
});

it("shifts the candles of a delayed feed to the time at which their prices were shown", () => {
  const history = createPriceHistory();
  history.recordPrice(102, 30 * MINUTE_MS);
  history.backfill([buildCandle(0, 100, 100), buildCandle(10, 102, 102)], 15);

  expect([24, 25].map((minute) => getPriceAt(history, minute))).toEqual([100, 102]);
});

it("covers 240 minutes in bounded memory when the price changes every second for a day", () => {
  const history = createPriceHistory();
  for (let second = 0; second <= 86_400; second += 1)
    history.recordPrice(second + 1, second * 1000);

  expect(history.getSampleCount()).toBe(240 * 12 + 1);
  expect(getPriceAt(history, 1440 - 240)).toBe(72_001);
});
