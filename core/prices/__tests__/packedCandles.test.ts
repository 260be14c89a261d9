import fc from "fast-check";
import { countCandlesBefore, packCandles, unpackCandles } from "../packedCandles";
import { buildCandle } from "./priceTestSupport";

const bars = [10, 20, 30].map((time) => buildCandle(time, 100));

test("unpacking restores the candles", () => {
  const price = fc.double({ min: 0, noNaN: true });
  const time = fc.maxSafeNat();
  const candle = fc.record({ time, open: price, high: price, low: price, close: price });
  fc.assert(
    fc.property(fc.array(candle), (candles) => {
      expect(unpackCandles(packCandles(candles))).toEqual(candles);
    }),
    { seed: 1 },
  );
});

test("unpacks a range that ends after the last candle", () => {
  expect(unpackCandles(packCandles(bars), 1, 5)).toEqual(bars.slice(1));
});

test.each([
  [5, 0],
  [20, 1],
  [21, 2],
  [35, 3],
])("counts the candles before %d as %d", (timeMs, expectedCount) => {
  expect(countCandlesBefore(packCandles(bars), timeMs)).toBe(expectedCount);
});
