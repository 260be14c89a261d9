import fc from "fast-check";
import { cleanCandles } from "../cleanCandles";
import { buildCandle } from "./priceTestSupport";

const price = fc.oneof(
  { weight: 12, arbitrary: fc.double({ min: 0.00001, max: 1e6, noNaN: true }) },
  fc.constantFrom(0, -1, Number.NaN, Number.POSITIVE_INFINITY),
);
const rows = fc.array(
  fc.record({ time: fc.nat(20), open: price, high: price, low: price, close: price }),
);

function assertForAllRows(assertion) {
  fc.assert(fc.property(rows, assertion), { seed: 1 });
}

test("returns strictly increasing times", () => {
  assertForAllRows((candles) => {
    const times = cleanCandles(candles).map(({ time }) => time);
    expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
  });
});

test("returns positive, finite ranges that contain the open and the close", () => {
  assertForAllRows((candles) => {
    for (const { open, high, low, close } of cleanCandles(candles)) {
      expect(low).toBeGreaterThan(0);
      expect(low).toBeLessThanOrEqual(Math.min(open, close));
      expect(high).toBeGreaterThanOrEqual(Math.max(open, close));
      expect(high).toBeLessThan(Number.POSITIVE_INFINITY);
    }
  });
});

test("keeps a valid candle whatever surrounds it", () => {
  assertForAllRows((candles) => {
    const valid = buildCandle(21, 5, 6);
    expect(cleanCandles([...candles, valid, ...candles])).toContainEqual(valid);
  });
});

test("keeps the later of two candles with the same time", () => {
  expect(cleanCandles([buildCandle(1, 5), buildCandle(1, 6)])).toEqual([buildCandle(1, 6)]);
});
